import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export const sharing: SharingService = {
  // expo-sharing accepts only local files, and Android drops the `url` of Share.
  async shareLink({ message, url }) {
    await Share.share({ message: `${message} ${url}` });
  },

  async shareImage({ title, fileName, pngBase64 }) {
    const file = new File(Paths.cache, fileName);
    // On iOS, react-native-svg breaks its base64 into lines.
    file.write(pngBase64.replace(/\s/g, ''), { encoding: 'base64' });
    await Sharing.shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },

  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
};
