import Constants from 'expo-constants';
import { modelName } from 'expo-device';

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';
export const DEVICE_MODEL = modelName ?? '';
