import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import { PRIVACY_POLICY_URL } from '../../../config/links';
import { SPACING } from '../../../constants/theme';
import PrivacyCard from '../components/PrivacyCard';

const CREDITS = [
  {
    subject: 'glyphs',
    name: 'Game-icons.net',
    license: 'CC BY 3.0',
    url: 'https://game-icons.net/about.html',
  },
  {
    subject: 'font',
    name: 'Nunito',
    license: 'OFL 1.1',
    url: 'https://github.com/googlefonts/nunito',
  },
  { subject: 'icons', name: 'Ionicons', license: 'MIT', url: 'https://ionic.io/ionicons' },
  {
    subject: 'breeding',
    name: 'PalCalc',
    license: 'MIT',
    url: 'https://github.com/tylercamp/palcalc',
  },
] as const;

export default function AboutScreen() {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <View style={styles.identity}>
        <Image
          source={require('../../../assets/splash-icon.png')}
          accessibilityLabel=""
          style={styles.logo}
        />
        <AppText variant="title" role="heading">
          Hatchlore
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <Card title={t('settings.about.noticeTitle')}>
        <AppText color="textMuted">{t('settings.about.notice')}</AppText>
      </Card>
      <PrivacyCard policyUrl={PRIVACY_POLICY_URL} />
      <Card title={t('settings.about.creditsTitle')}>
        {CREDITS.map(({ subject, name, license, url }) => (
          <ListRow
            key={subject}
            title={name}
            subtitle={t(`settings.about.credits.${subject}`)}
            value={<Badge label={license} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', marginBottom: SPACING.sm },
  logo: { width: 120, height: 120 },
});
