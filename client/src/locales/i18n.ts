import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { en } from './en';
import { id } from './id';
import { parseLanguage, type Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, id: { translation: id } },
  lng: 'id',
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

// `{{amount, nowrap}}` keeps "Rp" and its digits on one line.
i18next.services.formatter?.add('nowrap', (text: string) => text.replaceAll(' ', '\u00a0'));

/** Applies the language chosen in Account, or else the phone's. */
export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEYS.language);
  await i18next.changeLanguage(parseLanguage(storedLanguage ?? getLocales()[0].languageCode));
}

export async function selectLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEYS.language, language);
}
