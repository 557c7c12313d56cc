import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';

/** Replaces a detail screen whose id is unknown, as after a stale link or a data update. */
export default function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <EmptyState
        icon="help"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollContent>
  );
}
