import type { DeliveryItem } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPE_ICONS } from '../../constants/icons';
import { formatPhone, joinDetails } from '../../utils/formatters';
import { CompactRow } from '../CompactRow';
import { Icon } from '../Icon';

export function DeliveryItemRow({
  item,
  onPress,
}: {
  item: DeliveryItem;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <CompactRow
      icon={<Icon name={ITEM_TYPE_ICONS[item.type]} size={24} />}
      title={t('order.itemFor', {
        item: t(`order.itemTypes.${item.type}`),
        name: item.recipientName,
      })}
      detail={joinDetails(formatPhone(item.recipientPhone), item.note)}
      onPress={onPress}
    />
  );
}
