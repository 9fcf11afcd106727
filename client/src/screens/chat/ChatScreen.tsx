import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useOrder } from '../../api/orders';
import { useThread } from '../../api/threads';
import { Divider } from '../../components/Divider';
import { PageHeader } from '../../components/layouts/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { SosButton } from '../../components/sos/SosButton';
import { SosPanel } from '../../components/sos/SosPanel';
import type { ScreenProps } from '../../navigation/routes';
import { Conversation, MESSAGES_SKELETON } from './Conversation';

function OrderSos({ orderId }: { orderId: string }): ReactElement | null {
  const { data: order } = useOrder(orderId);
  const [isOpen, setIsOpen] = useState(false);
  if (!order) return null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <SosButton onPress={openSheet} />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SosPanel order={order} />
      </Sheet>
    </View>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const query = useThread(route.params.threadId);
  const orderId = route.params.orderId ?? query.data?.orderId;
  const childName = query.data?.childNickname;

  return (
    <View className="flex-1 bg-background">
      <View className="bg-white">
        <PageHeader
          title={query.data?.alias ?? t('chat.title')}
          subtitle={childName ? t('chat.aboutChild', { name: childName }) : t('chat.numbersHidden')}
          action={orderId && <OrderSos orderId={orderId} />}
        />
        <Divider />
      </View>
      <QueryContent query={query} skeleton={MESSAGES_SKELETON}>
        {(thread) => <Conversation thread={thread} />}
      </QueryContent>
    </View>
  );
}
