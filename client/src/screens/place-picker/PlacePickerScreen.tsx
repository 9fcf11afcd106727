import type { ReactElement } from 'react';

import { useStartBooking } from '../../hooks/useStartBooking';
import type { ScreenProps } from '../../navigation/routes';
import { PlacePicker } from './PlacePicker';

/** Sets one point of a new trip, then goes on to the other point or to Booking. */
export function PlacePickerScreen({ route }: ScreenProps<'PlacePicker'>): ReactElement {
  const { draft, point, startsWithSearch } = route.params;
  const startBooking = useStartBooking();
  return (
    <PlacePicker
      purpose={point}
      startsWithSearch={startsWithSearch}
      onConfirm={(place) => startBooking({ ...draft, [point]: place })}
    />
  );
}

/** Changes one point of the trip in Booking, then returns there. */
export function ChangePointScreen({ navigation, route }: ScreenProps<'ChangePoint'>): ReactElement {
  const { trip, point } = route.params;
  return (
    <PlacePicker
      purpose={point}
      initialPlace={trip[point]}
      onConfirm={(place) => navigation.popTo('Booking', { ...trip, [point]: place })}
    />
  );
}
