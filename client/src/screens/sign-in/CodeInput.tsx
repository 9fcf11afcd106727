import { SIGN_IN_CODE_LENGTH } from '@jekpas/contracts';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { COLORS, FONT_FAMILIES, MAX_FONT_SCALE } from '../../constants/theme';

interface CodeInputProps {
  hasError: boolean;
  isEditable: boolean;
  onComplete: (code: string) => void;
}

export function CodeInput({ hasError, isEditable, onComplete }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<OtpTextInput>(null);
  const lastText = useRef('');

  function handleTextChange(text: string): void {
    // `setValue` reports the same text again.
    if (text !== lastText.current && text.length === SIGN_IN_CODE_LENGTH) onComplete(text);
    lastText.current = text;
  }

  /** A paste or an SMS autofill puts several digits into one cell. */
  function distributeDigits(cellText: string): void {
    if (cellText.length <= 1) return;
    const digits =
      cellText.length >= SIGN_IN_CODE_LENGTH
        ? cellText.slice(-SIGN_IN_CODE_LENGTH)
        : lastText.current;
    inputRef.current?.setValue(digits.slice(0, SIGN_IN_CODE_LENGTH));
  }

  // The library passes these to each cell, though its types omit them.
  const cellProps = {
    'aria-label': t('signIn.codeLabel'),
    autoComplete: 'sms-otp',
    textContentType: 'oneTimeCode',
    editable: isEditable,
    maxLength: SIGN_IN_CODE_LENGTH + 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } satisfies TextInputProps;

  return (
    <OtpTextInput
      ref={inputRef}
      autoFocus
      inputCount={SIGN_IN_CODE_LENGTH}
      keyboardType="number-pad"
      handleTextChange={handleTextChange}
      handleCellTextChange={distributeDigits}
      tintColor={isEditable ? COLORS.ink : COLORS.outline}
      offTintColor={hasError ? COLORS.danger : COLORS.outline}
      containerStyle={styles.row}
      textInputStyle={styles.cell}
      {...cellProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 16,
    backgroundColor: COLORS.white,
    color: COLORS.ink,
    fontFamily: FONT_FAMILIES.extrabold,
    fontWeight: 'normal',
    fontSize: 24,
  },
});
