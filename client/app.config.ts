import { createAppConfig } from './app.base.config';

if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be the https URL of the Jekpas server');
}

export default createAppConfig({ name: 'Jekpas', applicationId: 'id.jekpas.app' });
