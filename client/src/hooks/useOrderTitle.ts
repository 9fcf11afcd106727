import type { Order } from '@jekpas/contracts';
import { useTranslation } from 'react-i18next';

import { useGetPlaceName } from './useGetPlaceName';

export function useOrderTitle({ service, childNickname, dropoff }: Order): string {
  const { t } = useTranslation();
  const getPlaceName = useGetPlaceName();
  if (service === 'ride' || service === 'delivery' || !childNickname) return getPlaceName(dropoff);
  return t(`order.schoolTitles.${service}`, { name: childNickname });
}
