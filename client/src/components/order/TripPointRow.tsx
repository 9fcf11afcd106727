import type { Place, TripPoint } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetPlaceName } from '../../hooks/useGetPlaceName';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PointIcon } from './PointIcon';

const ROW_CLASS = 'min-h-12 flex-row items-center gap-2.5 py-1';

interface TripPointRowProps {
  point: TripPoint;
  place: Place;
  /** Opens the picker, where the whole text can be read, so the row is then cut to two lines. */
  onPress?: () => void;
}

export function TripPointRow({ point, place, onPress }: TripPointRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useGetPlaceName()(place);
  const detail = place.landmarkNote || (name === place.label ? place.nearbyName : place.label);
  const description = detail ? `${name}, ${detail}` : name;
  const lineCount = onPress ? 1 : undefined;
  const content = (
    <>
      <PointIcon point={point} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={lineCount}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" numberOfLines={lineCount}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        aria-label={`${t(`order.points.${point}`)}: ${description}`}
        className={ROW_CLASS}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${t(`order.changePoint.${point}`)}: ${description}`}
      onPress={onPress}
      className={ROW_CLASS}
    >
      {content}
      <Icon name="chevron-right" color="subtle" />
    </Touchable>
  );
}
