import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { TokenStore } from '../adapters/tokenStore';
import { setSessionToken } from '../api/client';
import { FONT_FAMILIES } from '../constants/theme';
import { restoreLanguage } from '../locales/i18n';

const FONTS = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extrabold]: PlusJakartaSans_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts, the language and the session token. Returns true once all have settled. */
export function useStartup(tokenStore: TokenStore): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // An unreadable token must lead to sign-in, not to a splash screen that never closes.
    void Promise.allSettled([
      loadAsync(FONTS),
      restoreLanguage(),
      tokenStore.readToken().then(setSessionToken),
    ]).then(() => setIsReady(true));
  }, [tokenStore]);

  return isReady;
}
