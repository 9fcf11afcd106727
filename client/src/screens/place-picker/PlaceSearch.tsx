import type { Coordinates, MapPlace, Place } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddresses } from '../../api/addresses';
import { usePlaceSearch } from '../../api/places';
import { AddressRow } from '../../components/AddressRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { SearchPage } from '../../components/layouts/SearchPage';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { PLACE_CATEGORY_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';

interface PlaceSearchProps {
  position: Coordinates | null;
  nearbyPlaces: MapPlace[];
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function convertToPlace({ lat, lng, label, nearbyName }: MapPlace): Place {
  return { lat, lng, label, nearbyName: nearbyName ?? undefined, landmarkNote: '' };
}

function PlaceList({
  places,
  onSelect,
}: { places: MapPlace[] } & Pick<PlaceSearchProps, 'onSelect'>): ReactElement {
  const { formatDistance } = useFormatters();
  return (
    <ListCard>
      {places.map((place) => (
        <ListRow
          key={place.id}
          leading={<IconTile icon={PLACE_CATEGORY_ICONS[place.category]} />}
          title={place.label}
          subtitle={place.nearbyName}
          trailing={
            place.distanceMeters !== null && (
              <Text variant="captionBold" color="muted">
                {formatDistance(place.distanceMeters)}
              </Text>
            )
          }
          onPress={() => onSelect(convertToPlace(place))}
        />
      ))}
    </ListCard>
  );
}

function SearchResults({
  text,
  position,
  onSelect,
  onClose,
}: PlaceSearchProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(text, position);
  return (
    <QueryContent query={search}>
      {(places) =>
        places.length > 0 ? (
          <PlaceList places={places} onSelect={onSelect} />
        ) : (
          <EmptyState
            illustration="search"
            title={t('picker.noResultsTitle')}
            message={t('picker.noResultsMessage')}
            action={{ label: t('picker.chooseOnMap'), icon: 'map-marker-radius', onPress: onClose }}
          />
        )
      }
    </QueryContent>
  );
}

function Suggestions({ nearbyPlaces, onSelect, onClose }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const { data: addresses = [] } = useAddresses();
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="map-marker-radius" backgroundColor="brand" />}
          title={t('picker.chooseOnMap')}
          onPress={onClose}
        />
      </ListCard>
      {addresses.length > 0 && (
        <Section title={t('account.addresses.title')}>
          <ListCard>
            {addresses.map((address) => (
              <AddressRow
                key={address.id}
                address={address}
                onPress={() => onSelect(address.place)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {nearbyPlaces.length > 0 && (
        <Section title={t('picker.nearby')}>
          <PlaceList places={nearbyPlaces} onSelect={onSelect} />
        </Section>
      )}
    </>
  );
}

export function PlaceSearch(props: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchPage
      placeholder={t('picker.searchPlaceholder')}
      onClose={props.onClose}
      suggestions={<Suggestions {...props} />}
      renderResults={(text) => <SearchResults {...props} text={text} />}
    />
  );
}
