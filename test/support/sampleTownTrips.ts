import { LANDMARKS } from '../../dev/sample-town/landmarks';

export const TO_MARKET = { pickup: LANDMARKS.home, dropoff: LANDMARKS.market };
