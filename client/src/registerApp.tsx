import { registerRootComponent } from 'expo';

import type { Adapters } from './adapters/adapters';
import { setApiUrl } from './api/client';
import { App } from './App';

export function registerApp(apiUrl: string, adapters: Adapters): void {
  setApiUrl(apiUrl);
  registerRootComponent(() => <App adapters={adapters} />);
}
