import { SERVER_TIME_HEADER } from '@jekpas/contracts/src/http';

import { getElement, renderPage, type PageState } from './renderPage';

const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 10_000;
const STATUS_PATH = `${location.pathname.replace(/\/$/, '')}/status`;

const state: PageState = {
  language: navigator.language.startsWith('en') ? 'en' : 'id',
  serverTimeMs: 0,
  isConnected: true,
};

async function fetchTrip(): Promise<Pick<PageState, 'trip' | 'serverTimeMs'>> {
  const response = await fetch(STATUS_PATH, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok && response.status !== 404)
    throw new Error(`Status request returned ${response.status}`);
  return {
    trip: response.ok ? await response.json() : null,
    serverTimeMs: Number(response.headers.get(SERVER_TIME_HEADER)),
  };
}

async function pollTrip(): Promise<void> {
  try {
    Object.assign(state, await fetchTrip(), { isConnected: true });
  } catch {
    state.isConnected = false;
  }
  renderPage(state);
  if (state.trip !== null) setTimeout(pollTrip, POLL_INTERVAL_MS);
}

getElement('language').addEventListener('click', () => {
  state.language = state.language === 'id' ? 'en' : 'id';
  renderPage(state);
});
renderPage(state);
void pollTrip();
