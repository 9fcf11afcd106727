import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';

/** Leaves room under the focused field for its error message. */
const FIELD_CLEARANCE = 56;

export interface ScrollLayoutProps {
  /** Pinned to the bottom edge, or to the keyboard while that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolls its content so that neither the keyboard nor the footer covers the focused field. */
export function ScrollLayout({ footer, children }: ScrollLayoutProps): ReactElement {
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - keyboardOverlap + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : paddingBottom }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <View
            className="gap-2.5 bg-background px-5 pt-3"
            style={{ paddingBottom }}
            onLayout={handleFooterLayout}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
