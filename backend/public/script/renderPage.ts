import type { Coordinates, SharedTrip } from '@jekpas/contracts';
import { STALE_LOCATION_AGE_MS } from '@jekpas/contracts/src/limits';

import { createPartnerMap } from './partnerMap';
import { TEXTS, type Language } from './texts';

const MARKER_SIZE = 64;
const SECONDS_PER_MINUTE = 60;

export interface PageState {
  language: Language;
  /** Undefined before the first response, and null once the trip has ended. */
  trip?: SharedTrip | null;
  serverTimeMs: number;
  isConnected: boolean;
}

const markerImage = Object.assign(new Image(MARKER_SIZE, MARKER_SIZE), {
  src: '/trip/assets/partner.png',
});
let partnerMap: ReturnType<typeof createPartnerMap> | undefined;

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`No element has id ${id}`);
  return element;
}

/** Hides the element if `text` is empty. */
function setText(id: string, text = ''): void {
  const element = getElement(id);
  element.hidden = text === '';
  // Screen readers would announce a live region again for the same text.
  if (element.textContent !== text) element.textContent = text;
}

function getStage({ trip }: PageState): keyof typeof TEXTS.en.stages {
  if (trip === undefined) return 'loading';
  if (trip === null) return 'ended';
  return trip.status === 'awaiting_payment' ? 'searching' : trip.status;
}

function getNotice({ language, trip, serverTimeMs, isConnected }: PageState): string {
  const parts = isConnected ? [] : [TEXTS[language].reconnecting];
  const at = trip?.location?.at;
  if (at && (!isConnected || serverTimeMs - Date.parse(at) > STALE_LOCATION_AGE_MS)) {
    const time = new Date(at).toLocaleTimeString(language, {
      timeStyle: 'short',
      hourCycle: 'h23',
    });
    parts.push(`${TEXTS[language].lastPosition} ${time}`);
  }
  return parts.join(' · ');
}

function formatEta({ language, trip }: PageState): string {
  const etaSeconds = trip?.location?.etaSeconds ?? null;
  if (etaSeconds === null) return '';
  return `${Math.max(1, Math.round(etaSeconds / SECONDS_PER_MINUTE))} ${TEXTS[language].minuteUnit}`;
}

async function renderMap(position?: Coordinates | null): Promise<void> {
  getElement('map').hidden = !position;
  if (!position) return;
  partnerMap ??= createPartnerMap(getElement('map'), markerImage, position);
  const moveMarker = await partnerMap;
  moveMarker(position);
}

export function renderPage(state: PageState): void {
  const texts = TEXTS[state.language];
  const stage = getStage(state);
  const partner = state.trip?.partner;

  document.documentElement.lang = state.language;
  setText('language', texts.otherLanguage);
  setText('title', texts.stages[stage].title);
  setText('message', texts.stages[stage].message);
  setText('eta', formatEta(state));
  setText('notice', getNotice(state));
  if (stage === 'ended') getElement('picture').setAttribute('src', '/trip/assets/ended.svg');

  getElement('partner').hidden = !partner;
  setText('initial', partner?.firstName[0]);
  setText('name', partner?.firstName);
  setText('plate', partner?.plate);

  markerImage.ariaLabel = texts.partnerMarker;
  void renderMap(state.trip?.location);
}
