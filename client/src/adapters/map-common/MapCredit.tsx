import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';

/** Our place names and routes come from OpenStreetMap, whichever provider draws the base map. */
const CREDIT = '© OpenStreetMap contributors';

export function MapCredit({ bottom }: { bottom: number }): ReactElement {
  return (
    <View
      className="absolute right-6 mb-0.5 rounded-md bg-white/70 px-1"
      style={{ bottom, pointerEvents: 'none' }}
    >
      <Text variant="footnote" color="muted" allowFontScaling={false}>
        {CREDIT}
      </Text>
    </View>
  );
}
