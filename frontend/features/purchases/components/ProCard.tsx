import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconHeader from '../../../components/IconHeader';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { PRO_PRODUCT_ID, type Product } from '../../../services/billing';
import { useEntitlement } from '../entitlementStore';
import type { Checkout } from '../hooks/useCheckout';

const BENEFITS = ['noAds', 'everyPhone', 'support'] as const;

type Props = {
  products: readonly Product[];
  checkout: Checkout;
};

export default function ProCard({ products, checkout }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pro } = useEntitlement();
  const product = products.find(({ id }) => id === PRO_PRODUCT_ID);

  if (pro) {
    return (
      <Card style={{ backgroundColor: colors.successSurface, borderColor: colors.successBorder }}>
        <IconHeader
          icon="sparkles"
          tone="primary"
          title={t('store.pro.ownedTitle')}
          message={t('store.pro.ownedMessage')}
        />
      </Card>
    );
  }
  return (
    <Card style={[styles.offer, { borderColor: colors.primaryBorder }]}>
      <IconHeader
        icon="sparkles"
        tone="primary"
        title={t('store.pro.title')}
        message={t('store.pro.message')}
      />
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" color={colors.success} />
            <AppText style={styles.benefitText}>{t(`store.pro.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
      {product && (
        <Button
          label={t('store.pro.buy', { price: product.displayPrice })}
          isDisabled={checkout.isDisabled}
          isLoading={checkout.runningAction === product.id}
          onPress={() => checkout.runAction(product.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.md },
  benefits: { gap: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  benefitText: { flex: 1 },
});
