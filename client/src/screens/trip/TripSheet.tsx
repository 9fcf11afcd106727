import { CANCELLABLE_STATUSES, type Order } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelOrder } from '../../api/orders';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { Receipt } from '../../components/order/Receipt';
import { TripPointsCard } from '../../components/order/TripPointsCard';
import { Sheet } from '../../components/Sheet';
import { SosButton } from '../../components/sos/SosButton';
import { SosPanel } from '../../components/sos/SosPanel';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { QrisPanel } from './QrisPanel';

interface PanelProps {
  order: Order;
  onClose: () => void;
}

function CancelPanel({ order, onClose }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupiah } = useFormatters();
  const cancellation = useCancelOrder();
  return (
    <Confirmation
      icon="close-circle"
      title={t('trip.cancel.title')}
      message={t(`trip.cancel.message.${order.payMethod}`, { amount: formatRupiah(order.total) })}
      confirmLabel={t('trip.cancel.confirm')}
      cancelLabel={t('trip.cancel.keep')}
      mutation={cancellation}
      onConfirm={() => cancellation.mutate(order.id)}
      onCancel={onClose}
    />
  );
}

function DetailsPanel({ order, onClose }: PanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="title" role="heading">
        {t('order.title')}
      </Text>
      <TripPointsCard order={order} />
      <Card>
        <Receipt order={order} />
      </Card>
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </>
  );
}

const PANELS = { qris: QrisPanel, sos: SosPanel, cancel: CancelPanel, details: DetailsPanel };

export type TripSheetName = keyof typeof PANELS;

interface TripSheetProps extends PanelProps {
  name: TripSheetName;
  isVisible: boolean;
  onOpen: (name: TripSheetName) => void;
}

/** One sheet whose content changes, because iOS cannot open a modal while another is closing. */
export function TripSheet({
  order,
  name,
  isVisible,
  onOpen,
  onClose,
}: TripSheetProps): ReactElement {
  const Panel = PANELS[name];
  const isObsolete = name === 'cancel' && !CANCELLABLE_STATUSES.includes(order.status);
  return (
    <Sheet
      isVisible={isVisible && !isObsolete}
      onClose={onClose}
      overlay={name !== 'sos' && <SosButton onPress={() => onOpen('sos')} />}
    >
      <Panel order={order} onClose={onClose} />
    </Sheet>
  );
}
