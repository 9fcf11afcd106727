import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '../../adapters/map';
import { SHADOWS } from '../../constants/theme';
import { useAdapters } from '../../context/AdaptersContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';

interface MapPageProps {
  map: Omit<MapViewProps, 'padding'>;
  /** A row of controls over the top of the map. */
  header: ReactNode;
  subheader?: ReactNode;
  /** Fills the part of the map between the header and the panel. */
  overlay?: ReactNode;
  /** The panel's content, which scrolls if the screen is too short for it. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A map under a white panel. The map's camera applies to the part that stays uncovered. */
export function MapPage({
  map,
  header,
  subheader,
  overlay,
  children,
  footer,
}: MapPageProps): ReactElement {
  const { MapView } = useAdapters().map;
  const { top } = useSafeAreaInsets();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [panelHeight, handlePanelLayout] = useLayoutHeight();

  return (
    <View className="flex-1 bg-control">
      <MapView {...map} padding={{ top: top + headerHeight, bottom: panelHeight }} />
      <View style={[styles.passThrough, { marginTop: top }]} onLayout={handleHeaderLayout}>
        <View
          className="flex-row items-center justify-between gap-2.5 px-4 pt-2"
          style={styles.passThrough}
        >
          {header}
        </View>
        {subheader}
      </View>
      <View className="min-h-24 grow" style={styles.passThrough}>
        {overlay}
      </View>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }} style={styles.panelContainer}>
        <View
          className="shrink rounded-t-sheet bg-white pt-4"
          style={{ ...SHADOWS.panel, paddingBottom }}
          onLayout={handlePanelLayout}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            persistentScrollbar
          >
            <View className="gap-3 px-5 pt-1">{children}</View>
          </ScrollView>
          {footer && <View className="gap-2.5 px-5 pt-3">{footer}</View>}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  panelContainer: { flexShrink: 1 },
});
