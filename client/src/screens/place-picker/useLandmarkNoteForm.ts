import { zodResolver } from '@hookform/resolvers/zod';
import {
  measureDistanceMeters,
  placeSchema,
  type Coordinates,
  type Place,
} from '@jekpas/contracts';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAddresses } from '../../api/addresses';
import { findAddressAt } from '../../utils/addresses';

/** A note still describes a pin that has moved this far. */
const MAX_NOTE_DISTANCE_METERS = 100;

const noteSchema = placeSchema.pick({ landmarkNote: true });
type Note = Pick<Place, 'landmarkNote'>;

/** Until the customer types, the note is that of `initialPlace` or of the saved address at `position`. */
export function useLandmarkNoteForm(
  position: Coordinates | null,
  initialPlace?: Place,
): UseFormReturn<Partial<Note>, unknown, Note> {
  const { data: addresses = [] } = useAddresses();

  function findNotedPlace(): Place | undefined {
    if (!position) return undefined;
    if (initialPlace && measureDistanceMeters(initialPlace, position) <= MAX_NOTE_DISTANCE_METERS)
      return initialPlace;
    return findAddressAt(addresses, position)?.place;
  }

  return useForm({
    resolver: zodResolver(noteSchema),
    values: { landmarkNote: findNotedPlace()?.landmarkNote ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    mode: 'onChange',
  });
}
