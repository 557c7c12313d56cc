import Chip from './Chip';

type Props = {
  label: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
};

export default function ToggleChip({ label, isSelected, onChange }: Props) {
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isSelected ? 'checkmark' : undefined}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
