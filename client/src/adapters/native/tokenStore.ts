import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'jekpas.token';
// The location task can launch the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
