import type { Partner } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function PartnerRow({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rating = partner.rating === null ? undefined : formatNumber(partner.rating);

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={partner.name} />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={1}>
          {partner.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <View className="rounded-[10px] border-2 border-ink px-2">
            <Text variant="title" aria-label={t('order.plate', { plate: partner.plate })}>
              {partner.plate}
            </Text>
          </View>
          <View className="flex-row items-center gap-0.5">
            <Icon name="star" size={16} color="brand-shade" />
            <Text
              variant="caption"
              color="muted"
              aria-label={rating && t('order.partnerRating', { rating })}
            >
              {rating ?? t('order.newPartner')}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}
