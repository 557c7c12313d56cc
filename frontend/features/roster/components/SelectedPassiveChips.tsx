import { compact, without } from 'es-toolkit';

import Chip from '../../../components/Chip';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';

export type PassiveSelectionProps = {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
};

/** One removable chip for each selected passive. */
export default function SelectedPassiveChips({ selectedIds, onChange }: PassiveSelectionProps) {
  const { pack, texts } = useActivePack();
  const passives = compact(selectedIds.map((id) => findRecord(pack, 'skills', id)));

  return passives.map((passive) => (
    <Chip
      key={passive.id}
      isSelected
      label={texts.getName(passive)}
      trailingIcon="close"
      onPress={() => onChange(without(selectedIds, passive.id))}
    />
  ));
}
