import { measureDistanceMeters, type Coordinates, type School } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchoolSearch } from '../../api/places';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchPage } from '../../components/layouts/SearchPage';
import { ListRow } from '../../components/ListRow';
import { ServiceTile } from '../../components/order/ServiceTile';
import { QueryContent } from '../../components/QueryContent';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/formatters';

interface SchoolResultsProps {
  text: string;
  position: Coordinates | null;
  onSelect: (school: School) => void;
}

function SchoolResults({ text, position, onSelect }: SchoolResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <QueryContent query={useSchoolSearch(text, position)}>
      {(schools) =>
        schools.length === 0 ? (
          <EmptyState
            illustration="search"
            title={t('child.noSchoolsTitle')}
            message={t('child.noSchoolsMessage')}
          />
        ) : (
          <ListCard>
            {schools.map((school) => (
              <ListRow
                key={school.id}
                leading={<ServiceTile serviceGroup="school" />}
                title={school.name}
                subtitle={joinDetails(
                  position && formatDistance(measureDistanceMeters(position, school.place)),
                  school.place.nearbyName,
                )}
                onPress={() => onSelect(school)}
              />
            ))}
          </ListCard>
        )
      }
    </QueryContent>
  );
}

export function SchoolSearch({
  onSelect,
  onClose,
}: Pick<SchoolResultsProps, 'onSelect'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const position = useDevicePosition();
  return (
    <SearchPage
      placeholder={t('child.searchSchool')}
      onClose={onClose}
      suggestions={
        <EmptyState
          illustration="backpack"
          title={t('child.searchTitle')}
          message={t('child.searchMessage')}
        />
      }
      renderResults={(text) => (
        <SchoolResults text={text} position={position} onSelect={onSelect} />
      )}
    />
  );
}
