import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PLACE_CATEGORY_ICONS } from '../../constants/icons';
import { COLORS, FONT_FAMILIES } from '../../constants/theme';
import { LABEL_TEXT_GAP, LABEL_TILE_SIZE, type LabelLayout } from './labelLayout';

export function PlaceLabel({ place, box }: LabelLayout): ReactElement {
  return (
    <View style={{ width: box.width }}>
      <View style={styles.label}>
        <View style={styles.tile}>
          <Icon name={PLACE_CATEGORY_ICONS[place.category]} size={13} color="white" />
        </View>
        <Text numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {place.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: LABEL_TEXT_GAP,
    paddingRight: 6,
    borderRadius: 7,
    backgroundColor: COLORS.white,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.16)',
  },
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
