import type { Quote } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountdownBadge } from '../../components/CountdownBadge';
import { DashedDivider } from '../../components/Divider';
import { FareExplanation } from '../../components/order/FareExplanation';
import { FareRows } from '../../components/order/FareRows';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

const CARD_CLASS = 'gap-2 rounded-card bg-brand-light px-4 py-3';

export function FareCard({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { formatRupiah } = useFormatters();

  return (
    <View className={CARD_CLASS}>
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View accessible>
          <Text variant="captionBold" color="muted">
            {t('order.fare.fixedFare')}
          </Text>
          <Text variant="display" isTabular>
            {formatRupiah(quote.total)}
          </Text>
        </View>
        <CountdownBadge
          tone="success"
          icon="lock"
          deadline={quote.expiresAt}
          formatLabel={(time) => t('booking.locked', { time })}
        />
      </View>
      <DashedDivider />
      <FareRows trip={quote} />
      <FareExplanation trip={quote} />
    </View>
  );
}

export function FareCardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={CARD_CLASS}>
      <Text variant="captionBold" color="muted">
        {t('booking.calculating')}
      </Text>
      <Skeleton>
        <SkeletonBlock className="mb-2 h-8 w-40" />
        {['w-36', 'w-20', 'w-24', 'w-44'].map((widthClass) => (
          <View key={widthClass} className="mt-3 flex-row justify-between">
            <SkeletonBlock className={`h-3.5 ${widthClass}`} />
            <SkeletonBlock className="h-3.5 w-16" />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
