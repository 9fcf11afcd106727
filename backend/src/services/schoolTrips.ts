import { measureDistanceMeters, type Place, type PricedTrip } from '@jekpas/contracts';

import { findChildSchoolPlace, updateChildHomePlace } from '../models/schoolTrips';
import type { Transaction } from '../models/transaction';
import { ApiError, createNotFoundError } from '../utils/apiError';

/** Allows for a pin at the gate, since a school's point is the centre of its grounds. */
const MAX_SCHOOL_OFFSET_METERS = 200;

type SchoolTrip = Pick<PricedTrip, 'service' | 'pickup' | 'dropoff'>;

function getTripEnds({ service, pickup, dropoff }: SchoolTrip): { home: Place; school: Place } {
  return service === 'school_depart'
    ? { home: pickup, school: dropoff }
    : { home: dropoff, school: pickup };
}

export function matchesSchool(trip: SchoolTrip, schoolPlace: Place): boolean {
  return measureDistanceMeters(getTripEnds(trip).school, schoolPlace) <= MAX_SCHOOL_OFFSET_METERS;
}

/** Checks the school end of `trip` and stores its other end as the child's home. */
export async function registerSchoolTrip(
  transaction: Transaction,
  userId: string,
  childId: string,
  trip: SchoolTrip,
): Promise<void> {
  const schoolPlace = await findChildSchoolPlace(transaction, userId, childId);
  if (!schoolPlace) throw createNotFoundError('childId', childId);
  if (!matchesSchool(trip, schoolPlace)) {
    throw new ApiError(
      422,
      'school_mismatch',
      `The school end is over ${MAX_SCHOOL_OFFSET_METERS} m from the school of childId ${childId}`,
    );
  }
  await updateChildHomePlace(transaction, childId, getTripEnds(trip).home);
}
