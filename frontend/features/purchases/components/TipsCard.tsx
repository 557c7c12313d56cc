import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import { type Product, TIP_PRODUCT_IDS } from '../../../services/billing';
import { useEntitlement } from '../entitlementStore';
import type { Checkout } from '../hooks/useCheckout';
import TipButton from './TipButton';

const TIP_TIERS = [
  { size: 'small', icon: 'nutrition', tone: 'Leaf' },
  { size: 'medium', icon: 'cafe', tone: 'Earth' },
  { size: 'large', icon: 'pizza', tone: 'Fire' },
] as const;

type Props = {
  products: readonly Product[];
  checkout: Checkout;
};

export default function TipsCard({ products, checkout }: Props) {
  const { t } = useTranslation();
  const { tipsTotal } = useEntitlement();
  const tips = TIP_TIERS.flatMap((tier) => {
    const product = products.find(({ id }) => id === TIP_PRODUCT_IDS[tier.size]);
    return product ? [{ ...tier, product }] : [];
  });

  if (tips.length === 0) {
    return null;
  }
  const totalBadge = tipsTotal > 0 && (
    <Badge tone="Dragon" icon="heart" label={t('store.tips.total', { count: tipsTotal })} />
  );

  return (
    <Card title={t('store.tips.title')} accessory={totalBadge}>
      <View style={styles.tips}>
        {tips.map(({ size, icon, tone, product }) => (
          <TipButton
            key={size}
            icon={icon}
            tone={tone}
            label={t(`store.tips.${size}`)}
            price={product.displayPrice}
            isDisabled={checkout.isDisabled}
            isLoading={checkout.runningAction === product.id}
            onPress={() => checkout.runAction(product.id)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tips: { flexDirection: 'row', gap: SPACING.sm },
});
