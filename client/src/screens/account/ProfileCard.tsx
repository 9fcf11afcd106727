import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '../../api/profile';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { QueryContent } from '../../components/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPhone } from '../../utils/formatters';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <Card isRaised>
      <QueryContent
        query={profile}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-[52px]" />
          </Skeleton>
        }
      >
        {({ name, phone }) => (
          <Touchable
            accessibilityHint={t('account.name.title')}
            onPress={() => navigation.navigate('EditName', { name })}
            className="flex-row items-center gap-3"
          >
            <Avatar name={name} />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={2}>
                {name || t('account.name.add')}
              </Text>
              <Text variant="caption" color="muted">
                {formatPhone(phone)}
              </Text>
            </View>
            <Icon name="pencil-outline" />
          </Touchable>
        )}
      </QueryContent>
    </Card>
  );
}
