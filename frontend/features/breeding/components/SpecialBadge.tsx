import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';

export default function SpecialBadge() {
  const { t } = useTranslation();

  return <Badge label={t('breeding.special')} icon="sparkles" tone="warning" />;
}
