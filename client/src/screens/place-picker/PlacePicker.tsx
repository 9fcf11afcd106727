import { MAX_TEXT_LENGTH, type Coordinates, type Place, type TripPoint } from '@jekpas/contracts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { FormField } from '../../components/FormField';
import { MapPage } from '../../components/layouts/MapPage';
import { LocationBanner } from '../../components/LocationBanner';
import { PlaceSearchButton } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useShowToast } from '../../context/ToastContext';
import { AddressChips } from './AddressChips';
import { CenterPin } from './CenterPin';
import { LocateButton } from './LocateButton';
import { OutsideAreaNotice } from './OutsideAreaNotice';
import { PinSummary } from './PinSummary';
import { convertToPlace, PlaceSearch } from './PlaceSearch';
import { SaveAddressSheet } from './SaveAddressSheet';
import { useLandmarkNoteForm } from './useLandmarkNoteForm';
import { usePin } from './usePin';

interface PlacePickerProps {
  purpose: TripPoint | 'address';
  initialPlace?: Place;
  startsWithSearch?: boolean;
  /** Replaces the "Save address" button. */
  action?: ReactNode;
  onConfirm: (place: Place) => void;
}

export function PlacePicker({
  purpose,
  initialPlace,
  startsWithSearch = false,
  action,
  onConfirm,
}: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const point = purpose === 'dropoff' ? 'dropoff' : 'pickup';
  const pin = usePin(initialPlace, purpose !== 'dropoff');
  const [isSearching, setIsSearching] = useState(startsWithSearch);
  const [placeToSave, setPlaceToSave] = useState<Place | null>(null);
  const { control, handleSubmit, formState } = useLandmarkNoteForm(pin.position, initialPlace);
  const selectPosition = (position: Coordinates): void =>
    pin.moveToPlace({ ...position, label: '' });

  function selectPlace(place: Place): void {
    pin.moveToPlace(place);
    setIsSearching(false);
  }

  function submitPlace(onValid: (place: Place) => void): void {
    void handleSubmit(({ landmarkNote }) => pin.place && onValid({ ...pin.place, landmarkNote }))();
  }

  const saveButton = pin.status === 'ready' && (
    <Chip
      label={t('common.save')}
      accessibilityLabel={t('picker.save.title')}
      icon="bookmark-plus-outline"
      onPress={() => submitPlace(setPlaceToSave)}
    />
  );

  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={isSearching}>
        <MapPage
          map={{
            camera: pin.camera,
            accessibilityLabel: t('picker.mapLabel'),
            places: pin.nearbyPlaces,
            onPlacePress: (place) => selectPlace(convertToPlace(place)),
            onDragStart: pin.handleDragStart,
            onDragEnd: pin.handleDragEnd,
          }}
          header={
            <>
              <BackButton variant="floating" />
              <PlaceSearchButton isOverMap onPress={() => setIsSearching(true)} />
            </>
          }
          subheader={purpose !== 'address' && <AddressChips onSelect={selectPlace} />}
          overlay={
            <>
              <CenterPin
                label={t(`picker.${purpose}.pin`)}
                color={point}
                isLifted={pin.status === 'moving'}
              />
              <View className="absolute bottom-7 right-4">
                <LocateButton onLocate={selectPosition} />
              </View>
            </>
          }
          footer={
            <Button
              label={t(`picker.${purpose}.confirm`)}
              isDisabled={pin.status !== 'ready'}
              onPress={() => submitPlace(onConfirm)}
            />
          }
        >
          <View className="gap-1.5">
            <Text variant="title" role="heading">
              {t(`picker.${purpose}.title`)}
            </Text>
            <PinSummary
              pin={pin}
              point={point}
              action={purpose === 'address' ? action : saveButton}
            />
          </View>
          {pin.status === 'unset' && purpose === 'pickup' && <LocationBanner />}
          {pin.position && pin.status === 'outsideArea' ? (
            <OutsideAreaNotice position={pin.position} onShowArea={selectPosition} />
          ) : (
            <FormField
              control={control}
              name="landmarkNote"
              label={t('picker.noteLabel')}
              placeholder={t('picker.notePlaceholder')}
              maxLength={MAX_TEXT_LENGTH.landmarkNote}
              enterKeyHint="done"
            />
          )}
        </MapPage>
      </View>
      {isSearching && (
        <PlaceSearch
          position={pin.position}
          nearbyPlaces={pin.nearbyPlaces}
          onSelect={selectPlace}
          onClose={() => setIsSearching(false)}
        />
      )}
      <SaveAddressSheet
        place={placeToSave}
        onClose={() => setPlaceToSave(null)}
        onSaved={showToast}
      />
      <DiscardChangesSheet hasChanges={formState.dirtyFields.landmarkNote === true} />
    </View>
  );
}
