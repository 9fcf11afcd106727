import type { Place } from '@jekpas/contracts';

function createPlace(label: string, lat: number, lng: number, nearbyName?: string): Place {
  return { lat, lng, label, nearbyName, landmarkNote: '' };
}

/** Fixed points of the sample town, for seeds, simulators and tests. */
export const LANDMARKS = {
  home: createPlace('Jalan Melati', -6.581, 108.214),
  office: createPlace('Graha Wonoasri', -6.567, 108.208),
  market: createPlace('Pasar Wage', -6.559, 108.196),
  postOffice: createPlace('Kantor Pos Wonoasri', -6.572, 108.205),
  hospital: createPlace('RSUD Dr. Soeroto', -6.578, 108.194),
  mosque: createPlace("Masjid Jami' Baiturrahim", -6.5805, 108.2145),
  school: createPlace('SD Negeri Wonoasri IV', -6.571, 108.219),
  cashlessPlace: createPlace('Terminal Kulon', -6.57, 108.178),
  /** Inside a service area, but over 300 m from every road. */
  offRoadPlace: createPlace('Sawah Kidul', -6.609, 108.205),
  /** Outside every service area. */
  unservedPlace: createPlace('Hutan Jati', -6.57, 108.27),
} satisfies Record<string, Place>;
