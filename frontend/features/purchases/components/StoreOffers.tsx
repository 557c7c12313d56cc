import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import LoadingState from '../../../components/LoadingState';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import { useServices } from '../../../context/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Session } from '../../account/sessionStore';
import { useCheckout } from '../hooks/useCheckout';
import ProCard from './ProCard';
import TipsCard from './TipsCard';

type Props = {
  session: Session;
};

export default function StoreOffers({ session }: Props) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const checkout = useCheckout(session);
  const productsQuery = useQuery({ queryKey: ['products'], queryFn: () => billing.products() });
  const products = productsQuery.data ?? [];

  if (productsQuery.isPending) {
    return <LoadingState message={t('store.loading')} />;
  }
  return (
    <>
      {isOffline && <OfflineBanner />}
      {products.length === 0 && (
        <Notice message={t('store.unavailable')}>
          <Button
            variant="secondary"
            label={t('common.tryAgain')}
            isLoading={productsQuery.isFetching}
            onPress={productsQuery.refetch}
          />
        </Notice>
      )}
      <ProCard products={products} checkout={checkout} />
      <TipsCard products={products} checkout={checkout} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('store.restore')}
        isDisabled={checkout.isDisabled}
        isLoading={checkout.runningAction === 'restore'}
        onPress={() => checkout.runAction('restore')}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('store.keptWith', { email: session.email })}
      </AppText>
    </>
  );
}
