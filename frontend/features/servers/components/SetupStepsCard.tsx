import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import { DEFAULT_PORT } from '../serverAddress';

/** `literals` are spelled the same in every language. */
const STEPS = [
  { name: 'open', literals: ['PalWorldSettings.ini'] },
  { name: 'enable', literals: ['RESTAPIEnabled=True', 'AdminPassword="…"'] },
  { name: 'restart', literals: [`RESTAPIPort=${DEFAULT_PORT}`] },
] as const;

export default function SetupStepsCard() {
  const { t } = useTranslation();

  return (
    <Card title={t('servers.setup.title')} style={styles.card}>
      {STEPS.map(({ name, literals }, index) => (
        <View key={name} style={styles.step}>
          <Badge tone="primary" label={String(index + 1)} />
          <View style={styles.instructions}>
            <AppText>{t(`servers.setup.${name}`)}</AppText>
            <WrapRow>
              {literals.map((literal) => (
                <Badge key={literal} label={literal} />
              ))}
            </WrapRow>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  instructions: { flex: 1, gap: SPACING.xs },
});
