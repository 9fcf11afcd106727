import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT_LENGTH, ratingInputSchema, type Order } from '@jekpas/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRateOrder } from '../../api/orders';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { FormField } from '../../components/FormField';
import { BrandPage } from '../../components/layouts/BrandPage';
import { ErrorNotice, Notice } from '../../components/Notice';
import { GivenRating } from '../../components/order/GivenRating';
import { OrderLoader } from '../../components/order/OrderLoader';
import { ProofPhoto } from '../../components/order/ProofPhoto';
import { Receipt } from '../../components/order/Receipt';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { canRateOrder } from '../../utils/orders';
import { CompletionHeader } from './CompletionHeader';
import { StarInput } from './StarInput';

function CompletionView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRupiah } = useFormatters();
  const ratingRequest = useRateOrder(order.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ratingInputSchema),
    defaultValues: { stars: 0, comment: '' },
  });
  const { value: stars, onChange: setStars } = useController({ control, name: 'stars' }).field;
  const sendRating = handleSubmit((rating) => ratingRequest.mutate(rating));
  const canRate = canRateOrder(order);
  const name = order.partner?.name.split(' ')[0] ?? '';

  return (
    <BrandPage
      header={<CompletionHeader order={order} />}
      footer={
        <>
          <ErrorNotice error={ratingRequest.error} />
          {canRate && stars > 0 ? (
            <Button
              label={t('completion.sendRating')}
              isLoading={ratingRequest.isPending}
              onPress={sendRating}
            />
          ) : (
            <Button
              label={canRate ? t('completion.rateLater') : t('common.done')}
              variant={canRate ? 'brand' : 'primary'}
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      <Card isRaised className="gap-2">
        <Receipt order={order} />
        {order.payStatus === 'cash_due' && (
          <Notice
            tone="warning"
            icon="hand-coin"
            message={t('completion.cashDue', { amount: formatRupiah(order.total), name })}
          />
        )}
      </Card>
      {order.proofPhotoUrl && <ProofPhoto path={order.proofPhotoUrl} />}
      {(canRate || order.rating) && (
        <Card className="gap-2">
          <View className="items-center gap-2.5">
            <Avatar name={name} />
            <Text variant="heading" role="heading" className="text-center">
              {order.rating ? t('completion.rated') : t('completion.question', { name })}
            </Text>
          </View>
          {order.rating ? (
            <GivenRating rating={order.rating} />
          ) : (
            <>
              <StarInput stars={stars} onChange={setStars} />
              <FormField
                control={control}
                name="comment"
                label={t('common.optional', { label: t('completion.comment') })}
                placeholder={t('completion.commentPlaceholder')}
                maxLength={MAX_TEXT_LENGTH.ratingComment}
                multiline
              />
            </>
          )}
        </Card>
      )}
      <DiscardChangesSheet hasChanges={formState.isDirty && canRate} />
    </BrandPage>
  );
}

export function CompletionScreen({ route }: ScreenProps<'Completion'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) => <CompletionView order={order} />}
    </OrderLoader>
  );
}
