import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;
const SYSTEM_BAR_GAP = 4;

interface BottomPadding {
  /** Keeps content clear of the home indicator or the navigation bar. */
  paddingBottom: number;
  /** The part of `paddingBottom` that an open keyboard may cover. */
  keyboardOverlap: number;
}

export function useBottomPadding(): BottomPadding {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + SYSTEM_BAR_GAP, MIN_BOTTOM_PADDING);
  return { paddingBottom, keyboardOverlap: paddingBottom - MIN_BOTTOM_PADDING };
}
