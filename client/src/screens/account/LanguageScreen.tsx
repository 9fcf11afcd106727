import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Page } from '../../components/layouts/Page';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { Text } from '../../components/Text';
import { selectLanguage } from '../../locales/i18n';
import { LANGUAGE_NAMES, type Language } from '../../locales/language';

const LANGUAGES: Language[] = ['id', 'en'];

export function LanguageScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Page title={t('account.language')}>
      <ListCard>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === i18n.language}
            leading={
              <View
                aria-hidden
                className="h-11 w-11 items-center justify-center rounded-[14px] bg-brand-tint"
              >
                <Text variant="label">{language.toUpperCase()}</Text>
              </View>
            }
            title={LANGUAGE_NAMES[language]}
            trailing={<RadioMark isSelected={language === i18n.language} />}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ListCard>
    </Page>
  );
}
