import type { School } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { ServiceTile } from '../../components/order/ServiceTile';
import { Text } from '../../components/Text';

interface SchoolFieldProps {
  school?: School;
  hasError: boolean;
  onPress: () => void;
}

export function SchoolField({ school, hasError, onPress }: SchoolFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="captionBold" color="muted">
        {t('order.services.school')}
      </Text>
      <View
        className={`rounded-control border bg-white px-3 ${hasError ? 'border-danger' : 'border-outline'}`}
      >
        <ListRow
          leading={<ServiceTile serviceGroup="school" />}
          title={school?.name ?? t('child.chooseSchool')}
          subtitle={school?.place.nearbyName}
          onPress={onPress}
        />
      </View>
      {hasError && <FieldError message={t('child.schoolRequired')} />}
    </View>
  );
}
