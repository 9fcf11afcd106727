import { useNavigation } from '@react-navigation/native';

import type { TripDraft } from '../navigation/routes';

/** Returns a function that opens the picker for a point that `draft` lacks, or else Booking. */
export function useStartBooking(): (draft: TripDraft) => void {
  const navigation = useNavigation();

  return (draft) => {
    const { pickup, dropoff } = draft;
    if (pickup && dropoff) navigation.navigate('Booking', { ...draft, pickup, dropoff });
    else navigation.navigate('PlacePicker', { draft, point: dropoff ? 'pickup' : 'dropoff' });
  };
}
