import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';

type Props = {
  policyUrl?: string;
};

export default function PrivacyCard({ policyUrl }: Props) {
  const { t } = useTranslation();

  return (
    <Card title={t('settings.about.privacyTitle')}>
      <AppText color="textMuted">{t('settings.about.privacy')}</AppText>
      {policyUrl ? (
        <ListRow
          title={t('settings.about.privacyPolicy')}
          onPress={() => Linking.openURL(policyUrl)}
        />
      ) : null}
    </Card>
  );
}
