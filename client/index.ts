import { z } from 'zod';

import { nativeAdapters } from './src/adapters/native';
import { registerApp } from './src/registerApp';

registerApp(z.url().parse(process.env.EXPO_PUBLIC_API_URL), nativeAdapters);
