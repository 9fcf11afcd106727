import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { network } from './network';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-linking');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

describe('sharing', () => {
  it('puts the link inside the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareLink({ message: 'Follow:', url: 'https://jekpas.test/trip/abc' });

    expect(Share.share).toHaveBeenCalledWith({ message: 'Follow: https://jekpas.test/trip/abc' });
  });

  it('shares an image as a local file', async () => {
    const file = { uri: 'file:///cache/qr.png', write: jest.fn() };
    File.mockReturnValue(file);

    await sharing.shareImage({ title: 'Save QR', fileName: 'qr.png', pngBase64: 'AAAA\nBBBB' });

    expect(file.write).toHaveBeenCalledWith('AAAABBBB', { encoding: 'base64' });
    expect(Sharing.shareAsync.mock.lastCall).toMatchObject([file.uri, { mimeType: 'image/png' }]);
  });

  it('opens the dialer with a tel URL', async () => {
    await sharing.openDialer('112');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });
});

it('reads the token from the secure store entry that it was written to', async () => {
  const entries = new Map();
  SecureStore.setItemAsync.mockImplementation(async (key, value) => entries.set(key, value));
  SecureStore.getItemAsync.mockImplementation(async (key) => entries.get(key));

  await tokenStore.writeToken('token-1');

  expect(await tokenStore.readToken()).toBe('token-1');
});

it.each([null, false])(
  'reports a network change without passing on isConnected %s',
  (isConnected) => {
    const listener = jest.fn();
    network.onChange(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener.mock.calls).toEqual([[]]);
  },
);
