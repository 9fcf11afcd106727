import { MAX_TEXT_LENGTH } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, SHADOWS } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isFloating?: boolean;
}

export function SearchField({ isFloating = false, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`h-12 flex-row items-center rounded-full border bg-white pl-3.5 ${isFloating ? 'border-white' : 'border-ink'}`}
      style={isFloating && SHADOWS.floating}
    >
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        className="h-12 min-w-0 flex-1 px-2.5 py-0 font-medium text-[15px] text-ink"
        placeholderTextColor={COLORS.muted}
        cursorColor={COLORS.ink}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_TEXT_LENGTH.searchQuery}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="subtle"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
