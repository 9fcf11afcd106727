import type { Rating } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STAR_VALUES } from '../../utils/orders';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function GivenRating({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <View
        accessible
        role="img"
        aria-label={t('order.stars', { count: rating.stars })}
        className="flex-row"
      >
        {STAR_VALUES.map((value) => (
          <Icon
            key={value}
            name={value <= rating.stars ? 'star' : 'star-outline'}
            size={30}
            color="brand-shade"
          />
        ))}
      </View>
      {rating.comment !== '' && (
        <Text color="muted" className="text-center">
          {rating.comment}
        </Text>
      )}
    </View>
  );
}
