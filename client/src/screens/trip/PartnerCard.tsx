import type { Order } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { PartnerRow } from '../../components/order/PartnerRow';
import { ShareButton } from './ShareButton';

export function PartnerCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partner, threadId, unreadMessageCount } = order;
  if (!partner || !threadId) return null;

  return (
    <Card className="gap-3">
      <PartnerRow partner={partner} />
      <View className="flex-row gap-3">
        <Button
          label={t('chat.title')}
          accessibilityLabel={
            unreadMessageCount > 0 ? t('chat.unread', { count: unreadMessageCount }) : undefined
          }
          icon="message-text-outline"
          variant="secondary"
          size="medium"
          className="flex-1"
          onPress={() => navigation.navigate('Chat', { threadId, orderId: order.id })}
        >
          <CountBadge count={unreadMessageCount} />
        </Button>
        <ShareButton orderId={order.id} />
      </View>
    </Card>
  );
}
