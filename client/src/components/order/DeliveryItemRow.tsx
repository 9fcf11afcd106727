import type { DeliveryItem } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPE_ICONS } from '../../constants/icons';
import { formatPhone, joinDetails } from '../../utils/formatters';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

export function DeliveryItemRow({
  item,
  onPress,
}: {
  item: DeliveryItem;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={ITEM_TYPE_ICONS[item.type]} backgroundColor="dropoff-tint" />}
      title={t('order.itemFor', {
        item: t(`order.itemTypes.${item.type}`),
        name: item.recipientName,
      })}
      subtitle={joinDetails(formatPhone(item.recipientPhone), item.note)}
      onPress={onPress}
    />
  );
}
