import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useKnownIndividuals } from '../../../roster/hooks/useKnownIndividuals';

/** Shows that a plan starts from the roster, and opens it. */
export default function RosterChip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const individuals = useKnownIndividuals();

  return (
    <Chip
      label={t('common.labelWithCount', { label: t('screens.Roster'), total: individuals.length })}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate('Roster')}
    />
  );
}
