import type { Order, Timestamp } from '@jekpas/contracts';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { useQrisPayment } from '../../api/payments';
import { Button } from '../../components/Button';
import { CountdownBadge } from '../../components/CountdownBadge';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { COLORS } from '../../constants/theme';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatters } from '../../hooks/useFormatters';

const QR_SCREEN_HEIGHT_FRACTION = 0.27;
/** Wallet apps cannot read a saved QR that has no white margin. */
const QUIET_ZONE = 16;
const STEPS = ['save', 'upload', 'return'] as const;

function PaymentSteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {STEPS.map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-[10px] bg-brand">
            <Text variant="captionBold" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{t(`payment.steps.${step}`)}</Text>
        </View>
      ))}
    </View>
  );
}

function PayableQr({ order, qrContent }: { order: Order; qrContent: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { formatRupiah } = useFormatters();
  const qrSize = Math.round(useWindowDimensions().height * QR_SCREEN_HEIGHT_FRACTION);
  const svgRef = useRef<Svg>(null);

  const saving = useMutation({
    mutationFn: async () => {
      const pngBase64 = await new Promise<string>((resolve) => svgRef.current?.toDataURL(resolve));
      await sharing.shareImage({
        title: t('payment.saveQr'),
        fileName: `jekpas-qris-${order.id}.png`,
        pngBase64,
      });
    },
  });

  return (
    <>
      <View className="items-center rounded-card border border-border py-3">
        <Text variant="headline" isTabular>
          {formatRupiah(order.total)}
        </Text>
        <View accessible role="img" aria-label={t('payment.qrLabel')}>
          <QrCode
            value={qrContent}
            size={qrSize}
            quietZone={QUIET_ZONE}
            getRef={(svg) => void (svgRef.current = svg)}
          />
        </View>
        <View className="flex-row items-center gap-2">
          <ActivityIndicator color={COLORS.subtle} aria-hidden />
          <Text variant="caption" color="muted">
            {t('payment.waiting')}
          </Text>
        </View>
      </View>
      {saving.isSuccess ? (
        <Notice
          tone="success"
          icon="check-circle"
          title={t('payment.savedTitle')}
          message={t('payment.savedMessage')}
        />
      ) : (
        <PaymentSteps />
      )}
      {saving.isError && (
        <Notice tone="danger" icon="alert-circle" message={t('payment.saveFailed')} />
      )}
      <Button
        label={t('payment.saveQr')}
        icon="tray-arrow-down"
        isLoading={saving.isPending}
        onPress={saving.mutate}
      />
    </>
  );
}

export function QrisCode({ order, deadline }: { order: Order; deadline: Timestamp }): ReactElement {
  const { t } = useTranslation();
  const payment = useQrisPayment(order.id);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" role="heading">
          {t('payment.title')}
        </Text>
        <CountdownBadge
          tone="warning"
          icon="timer-outline"
          deadline={deadline}
          formatLabel={(time) => t('payment.expiresIn', { time })}
        />
      </View>
      <QueryContent
        query={payment}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-80" />
          </Skeleton>
        }
      >
        {({ qrContent }) => <PayableQr order={order} qrContent={qrContent} />}
      </QueryContent>
    </>
  );
}
