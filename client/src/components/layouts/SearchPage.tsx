import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { ScrollLayout } from './ScrollLayout';

interface SearchPageProps {
  placeholder: string;
  /** Shown while the field is blank. */
  suggestions: ReactNode;
  renderResults: (text: string) => ReactNode;
  onClose: () => void;
}

/** Covers its screen with a search field and its results. Android's back button closes it. */
export function SearchPage({
  placeholder,
  suggestions,
  renderResults,
  onClose,
}: SearchPageProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [text, setText] = useState('');

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View className="absolute inset-0 bg-background" style={{ paddingTop: top }}>
      <View className="flex-row gap-2.5 px-4 py-2">
        <IconButton
          icon="arrow-left"
          accessibilityLabel={t('common.closeSearch')}
          onPress={onClose}
        />
        <SearchField placeholder={placeholder} value={text} onChangeText={setText} />
      </View>
      <ScrollLayout>
        <View className="gap-4 px-4 py-2">
          {text.trim() === '' ? suggestions : renderResults(text)}
        </View>
      </ScrollLayout>
    </View>
  );
}
