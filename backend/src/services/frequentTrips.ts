import {
  DAY_MS,
  getServiceGroup,
  measureDistanceMeters,
  type FrequentTrip,
} from '@jekpas/contracts';
import { subMilliseconds } from 'date-fns';

import type { Dependencies } from '../dependencies';
import {
  findCompletedTripEnds,
  findFrequentTripRows,
  type FrequentTripRow,
  type TripEnds,
} from '../models/frequentTrips';
import { matchesSchool } from './schoolTrips';

const HISTORY_WINDOW_MS = 60 * DAY_MS;
const MATCH_RADIUS_METERS = 100;
/** About 110 m: points that differ by more in either coordinate cannot match in Indonesia. */
const MATCH_BOUND_DEGREES = 0.001;
const MIN_TRIP_COUNT = 2;
const MAX_FREQUENT_TRIPS = 5;

interface TripGroup {
  lastTrip: TripEnds;
  tripCount: number;
}

function isSamePoint(latA: number, lngA: number, latB: number, lngB: number): boolean {
  // The bounds reject most pairs before the slower distance calculation.
  return (
    Math.abs(latA - latB) < MATCH_BOUND_DEGREES &&
    Math.abs(lngA - lngB) < MATCH_BOUND_DEGREES &&
    measureDistanceMeters({ lat: latA, lng: lngA }, { lat: latB, lng: lngB }) <= MATCH_RADIUS_METERS
  );
}

function isSameTrip(a: TripEnds, b: TripEnds): boolean {
  return (
    isSamePoint(a.pickupLat, a.pickupLng, b.pickupLat, b.pickupLng) &&
    isSamePoint(a.dropoffLat, a.dropoffLng, b.dropoffLat, b.dropoffLng)
  );
}

/** `trips` are newest first, so each group is centred on its most recent trip. */
function groupTrips(trips: TripEnds[]): TripGroup[] {
  const groups: TripGroup[] = [];
  // A match lies in the pickup's own band of latitude or in an adjacent one.
  const groupsByBand = new Map<number, TripGroup[]>();
  const getGroups = (band: number): TripGroup[] => groupsByBand.get(band) ?? [];

  for (const trip of trips) {
    const band = Math.floor(trip.pickupLat / MATCH_BOUND_DEGREES);
    const findGroup = (offset: number): TripGroup | undefined =>
      getGroups(band + offset).find(({ lastTrip }) => isSameTrip(lastTrip, trip));
    let group = findGroup(0) ?? findGroup(-1) ?? findGroup(1);
    if (!group) {
      group = { lastTrip: trip, tripCount: 0 };
      groups.push(group);
      groupsByBand.set(band, [...getGroups(band), group]);
    }
    group.tripCount += 1;
  }
  return groups;
}

/** A school trip becomes a ride once its child is deleted or has changed school. */
function convertToBookableTrip({ schoolPlace, ...trip }: FrequentTripRow): FrequentTrip {
  if (getServiceGroup(trip.service) !== 'school') return trip;
  if (schoolPlace && matchesSchool(trip, schoolPlace)) return trip;
  return { ...trip, service: 'ride', childId: null };
}

/** Most frequent first; of equally frequent trips, the more recent one comes first. */
export async function listFrequentTrips(
  { database, clock }: Dependencies,
  userId: string,
): Promise<FrequentTrip[]> {
  const completedSince = subMilliseconds(clock.getNow(), HISTORY_WINDOW_MS);
  const trips = await findCompletedTripEnds(database, userId, completedSince);
  const topTrips = groupTrips(trips)
    .filter(({ tripCount }) => tripCount >= MIN_TRIP_COUNT)
    .toSorted((a, b) => b.tripCount - a.tripCount)
    .slice(0, MAX_FREQUENT_TRIPS)
    .map(({ lastTrip, tripCount }) => ({ lastOrderId: lastTrip.orderId, tripCount }));
  const rows = await findFrequentTripRows(database, topTrips);
  return rows.map(convertToBookableTrip);
}
