import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';

type Props = {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
};

export default function CaughtOnlyChip({ isSelected, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Chip
      role="checkbox"
      label={t('breeding.caughtOnly')}
      icon={isSelected ? 'checkmark' : undefined}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
