import { countCodePoints } from '@jekpas/contracts';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE } from '../constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where a heading already names the field. */
  isLabelHidden?: boolean;
  value: string;
  prefix?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  maxLength?: number;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

function getFrameClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger bg-white';
  return isFocused ? 'border-ink bg-white' : 'border-outline bg-white';
}

export function TextField({
  label,
  isLabelHidden = false,
  prefix,
  maxLength,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value.trim());

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row justify-between gap-3">
          <Text variant="captionBold" color="muted" className="shrink">
            {label}
          </Text>
          {maxLength !== undefined && (
            <Text variant="caption" color={length > maxLength ? 'danger' : 'muted'} isTabular>
              {length}/{maxLength}
            </Text>
          )}
        </View>
      )}
      <View
        className={`flex-row items-center rounded-control border ${getFrameClass(Boolean(errorMessage), isFocused)}`}
      >
        {prefix && (
          <View className="-mr-1 border-r border-outline pl-4 pr-3">
            <Text variant="heading">{prefix}</Text>
          </View>
        )}
        <TextInput
          aria-label={label}
          className={`min-w-0 flex-1 px-4 py-3 text-ink ${prefix ? 'font-bold text-[17px]' : 'font-medium text-[15px]'} ${inputProps.multiline ? 'max-h-44 min-h-24' : 'min-h-[52px]'}`}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          placeholderTextColor={COLORS.placeholder}
          cursorColor={COLORS.ink}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
