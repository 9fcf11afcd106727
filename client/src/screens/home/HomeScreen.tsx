import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../api/children';
import { useActiveOrders } from '../../api/orders';
import { useProfile } from '../../api/profile';
import { getServerTime } from '../../api/serverClock';
import { ChildCard } from '../../components/ChildCard';
import { BrandPage } from '../../components/layouts/BrandPage';
import { LocationBanner } from '../../components/LocationBanner';
import { Notice } from '../../components/Notice';
import { OrderCard } from '../../components/order/OrderCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { FrequentTrips } from './FrequentTrips';
import { ServiceCard } from './ServiceCard';

/** The four parts of the day that Indonesian greetings distinguish. */
function getDayPart(hour: number): 'morning' | 'midday' | 'afternoon' | 'evening' {
  if (hour < 3 || hour >= 18) return 'evening';
  if (hour < 11) return 'morning';
  return hour < 15 ? 'midday' : 'afternoon';
}

function Greeting(): ReactElement {
  const { t } = useTranslation();
  const firstName = useProfile().data?.name.split(' ')[0];
  const greeting = t(`home.greetings.${getDayPart(new Date(getServerTime()).getHours())}`);
  return (
    <>
      <Text numberOfLines={1}>{firstName ? `${greeting}, ${firstName}` : greeting}</Text>
      <Text variant="headline" role="heading">
        {t('home.title')}
      </Text>
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const activeOrders = useActiveOrders();
  const children = useChildren();
  const orders = activeOrders.data ?? [];
  const failedQueries = [activeOrders, children].filter((query) => query.isError);

  return (
    <BrandPage header={<Greeting />}>
      <ServiceCard childCount={children.data?.length} />
      {failedQueries.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={t('home.loadFailed')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => failedQueries.forEach((query) => void query.refetch()),
          }}
        />
      )}
      {orders.length > 0 && (
        <Section title={t('home.activeOrders', { count: orders.length })}>
          {orders.map((order) => (
            <OrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      <LocationBanner />
      {children.data?.map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
      <FrequentTrips />
    </BrandPage>
  );
}
