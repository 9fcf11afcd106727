import { useTranslation } from 'react-i18next';

import { parseLanguage } from '../locales/language';
import { FORMATTERS, type Formatters } from '../utils/formatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return FORMATTERS[parseLanguage(i18n.language)];
}
