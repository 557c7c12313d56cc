import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export default function OpenIndexButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="secondary"
      label={t('chains.nothingCaught.action')}
      onPress={() => navigation.navigate('IndexTab', { screen: 'Index', pop: true })}
    />
  );
}
