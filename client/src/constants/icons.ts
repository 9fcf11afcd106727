import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ItemType, PayMethod, PlaceCategory, ServiceGroup } from '@jekpas/contracts';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const SERVICE_ICONS: Record<ServiceGroup, IconName> = {
  ride: 'moped',
  delivery: 'package-variant-closed',
  school: 'school',
};

export const PAY_METHOD_ICONS: Record<PayMethod, IconName> = { qris: 'qrcode', cash: 'cash' };

export const ITEM_TYPE_ICONS: Record<ItemType, IconName> = {
  package: 'package-variant-closed',
  document: 'file-document-outline',
  groceries: 'basket-outline',
};

export const PLACE_CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  street: 'road-variant',
  neighborhood: 'home-group',
  mosque: 'mosque',
  church: 'church',
  temple: 'temple-buddhist',
  school: 'school',
  health: 'hospital-box',
  market: 'storefront',
  shop: 'shopping',
  food: 'silverware-fork-knife',
  transport: 'bus',
  office: 'office-building',
  lodging: 'bed',
  park: 'tree',
  other: 'map-marker',
};
