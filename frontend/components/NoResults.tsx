import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';

type Props = {
  /** Clears the search text and every filter. */
  onReset: () => void;
};

export default function NoResults({ onReset }: Props) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    >
      <Button label={t('common.noResults.reset')} variant="secondary" onPress={onReset} />
    </EmptyState>
  );
}
