import type { Child } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { useStartBooking } from '../hooks/useStartBooking';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** Parents type both "4B" and "Kelas 4B". Only the first form needs the word for "class". */
const BARE_GRADE_PATTERN = /^(\d|[IVX]+\b)/;

export function ChildCard({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startBooking = useStartBooking();
  const { id: childId, nickname, grade, school, threadId } = child;
  const home = child.homePlace ?? undefined;

  return (
    <View className="rounded-card border border-border bg-white px-4 pb-4 pt-1">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <ListRow
            leading={<IconTile icon="bag-personal" color="pickup" backgroundColor="pickup-tint" />}
            title={`${nickname} · ${BARE_GRADE_PATTERN.test(grade) ? t('child.gradeValue', { grade }) : grade}`}
            subtitle={school.name}
            trailing={threadId ? false : undefined}
            onPress={() => navigation.navigate('ChildEditor', { child })}
          />
        </View>
        {threadId && (
          <IconButton
            icon="message-text-outline"
            accessibilityLabel={t('child.chatWithSchool', { name: nickname })}
            badgeCount={child.unreadMessageCount}
            onPress={() => navigation.navigate('Chat', { threadId })}
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <Button
          label={t('child.depart')}
          accessibilityLabel={`${t('child.depart')}: ${nickname}`}
          icon="weather-sunset-up"
          variant="secondary"
          size="medium"
          className="flex-1"
          isDisabled={!isOnline}
          onPress={() =>
            startBooking({ service: 'school_depart', childId, pickup: home, dropoff: school.place })
          }
        />
        <Button
          label={t('child.return')}
          accessibilityLabel={`${t('child.return')}: ${nickname}`}
          icon="home-import-outline"
          variant="secondary"
          size="medium"
          className="flex-1"
          isDisabled={!isOnline}
          onPress={() =>
            startBooking({ service: 'school_return', childId, pickup: school.place, dropoff: home })
          }
        />
      </View>
    </View>
  );
}
