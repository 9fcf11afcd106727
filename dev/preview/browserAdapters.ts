import type { NetworkMonitor } from '@jekpas/client/src/adapters/network';
import type { NotificationService } from '@jekpas/client/src/adapters/notifications';
import type { SharingService } from '@jekpas/client/src/adapters/sharing';
import type { TokenStore } from '@jekpas/client/src/adapters/tokenStore';

const TOKEN_KEY = 'jekpas.token';

export const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const sharing: SharingService = {
  shareLink: async ({ url }) => console.info(`SHARE ${url}`),
  shareImage: async ({ fileName }) => console.info(`SHARE_IMAGE ${fileName}`),
  openDialer: async (phoneNumber) => console.info(`DIAL ${phoneNumber}`),
};

/** A console line needs no permission, and can be neither cleared nor pressed. */
export const notifications: NotificationService = {
  requestPermission: async () => {},
  showNotification: async ({ title, body }) => console.info(`NOTIFICATION ${title}: ${body}`),
  clearNotifications: async () => {},
  onPress: () => () => {},
};

export const network: NetworkMonitor = {
  onChange(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(), { signal: controller.signal });
    window.addEventListener('offline', () => listener(), { signal: controller.signal });
    return () => controller.abort();
  },
};
