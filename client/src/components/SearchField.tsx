import { MAX_TEXT_LENGTH } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, SHADOWS } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="h-12 flex-1 flex-row items-center rounded-full border border-ink bg-white pl-3.5">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        className="h-12 min-w-0 flex-1 px-2.5 py-0 font-medium text-[15px] text-ink"
        placeholderTextColor={COLORS.muted}
        cursorColor={COLORS.ink}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_TEXT_LENGTH.searchQuery}
        autoFocus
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

interface PlaceSearchButtonProps {
  isOverMap?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a search field, and opens the place search. */
export function PlaceSearchButton({
  isOverMap = false,
  isDisabled,
  onPress,
}: PlaceSearchButtonProps): ReactElement {
  const { t } = useTranslation();
  const shapeClass = isOverMap
    ? 'h-12 flex-1 rounded-full bg-white'
    : 'h-[52px] rounded-control border border-border bg-background';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-2.5 px-3.5 ${shapeClass}`}
      style={isOverMap && SHADOWS.floating}
    >
      <Icon name="magnify" />
      <Text color="muted" numberOfLines={1} className="flex-1">
        {t('picker.searchPlaceholder')}
      </Text>
    </Touchable>
  );
}
