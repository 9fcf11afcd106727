import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';

const BACKDROP_OPACITY = 0.55;
/** Clears the status bar while the offline banner has taken over the top inset. */
const MIN_TOP_PADDING = 48;

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Stays usable above the backdrop, in the top right corner. */
  overlay?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isVisible, onClose, overlay, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onSwipeComplete={onClose}
      swipeDirection="down"
      propagateSwipe
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      backdropColor={COLORS.ink}
      backdropOpacity={BACKDROP_OPACITY}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-keyboardOverlap}
        style={styles.container}
      >
        <View className="grow items-end px-4" style={{ paddingTop: top || MIN_TOP_PADDING }}>
          <Pressable
            role="button"
            aria-label={t('common.closeSheet')}
            onPress={onClose}
            className="absolute inset-0"
          />
          <View className="py-2">{overlay}</View>
        </View>
        <View className="shrink rounded-t-sheet bg-white" onAccessibilityEscape={onClose}>
          <View className="mb-4 mt-2.5 h-1 w-10 self-center rounded-full bg-outline" />
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {/* Claims touches, or the modal's swipe handler would block scrolling on Android. */}
            <View
              onStartShouldSetResponder={() => true}
              className="gap-3.5 px-5"
              style={{ paddingBottom }}
            >
              {children}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 }, container: { flex: 1 } });
