import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PLACE_CATEGORY_ICONS } from '../../constants/icons';
import { COLORS, FONT_FAMILIES } from '../../constants/theme';
import { LABEL_TEXT_GAP, LABEL_TILE_SIZE, type LabelLayout } from './labelLayout';

export function PlaceLabel({ place, box }: LabelLayout): ReactElement {
  return (
    <View style={[styles.label, { width: box.width }]}>
      <View style={styles.tile}>
        <Icon name={PLACE_CATEGORY_ICONS[place.category]} size={13} color="white" />
      </View>
      <Text numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {place.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: LABEL_TEXT_GAP },
  tile: {
    width: LABEL_TILE_SIZE,
    height: LABEL_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: COLORS.muted,
  },
  name: {
    flexShrink: 1,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: LABEL_TILE_SIZE,
    color: COLORS.muted,
  },
});
