import type { Place } from '@jekpas/contracts';
import { useTranslation } from 'react-i18next';

import { useAddresses } from '../api/addresses';
import { findAddressAt } from '../utils/addresses';

/** Returns a function that names a place as the customer saved it, or else by its label. */
export function useGetPlaceName(): (place: Place) => string {
  const { t } = useTranslation();
  const { data: addresses = [] } = useAddresses();
  return (place) => findAddressAt(addresses, place)?.name || place.label || t('common.pinnedPoint');
}
