import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Adapters } from '../src/adapters/adapters';
import type { MapLineProps, MapMarkerProps, MapViewProps } from '../src/adapters/map';
import { createSocketPushService } from '../src/adapters/socketPushService';
import { HOME } from './fixtures';

/** The adapters of a signed-in phone at `HOME`. Map parts keep their props, for tests to read. */
export function createFakeAdapters(): Adapters {
  const position = { lat: HOME.lat, lng: HOME.lng };
  const createAsyncMock = (result?: unknown): jest.Mock => jest.fn().mockResolvedValue(result);
  const createSubscriptionMock = (): jest.Mock => jest.fn().mockReturnValue(() => undefined);

  return {
    map: {
      MapView: jest.fn((props: MapViewProps): ReactElement => <View testID="map" {...props} />),
      MapMarker: (props: MapMarkerProps) => <View testID={`map-${props.kind}`} {...props} />,
      MapLine: (props: MapLineProps) => <View testID={`map-${props.kind}`} {...props} />,
    },
    location: {
      getStatus: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      openSettings: createAsyncMock(),
      getCurrentPosition: createAsyncMock(position),
      getLastKnownPosition: createAsyncMock(null),
      startBackgroundUpdates: createAsyncMock(),
      stopBackgroundUpdates: createAsyncMock(),
    },
    tokenStore: {
      readToken: createAsyncMock('token-1'),
      writeToken: createAsyncMock(),
      deleteToken: createAsyncMock(),
    },
    pushService: createSocketPushService(),
    notifications: {
      requestPermission: createAsyncMock(),
      showNotification: createAsyncMock(),
      clearNotifications: createAsyncMock(),
      onPress: createSubscriptionMock(),
    },
    sharing: {
      shareLink: createAsyncMock(),
      shareImage: createAsyncMock(),
      openDialer: createAsyncMock(),
    },
    network: { onChange: createSubscriptionMock() },
  };
}
