import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import { useActivePack } from '../../../context/PackContext';
import type { BreedCombo } from '../../../data/schema/breedCombo';
import type { Creature } from '../../../data/schema/creature';
import { getAllSpecies } from '../../../data/species';
import CreaturePickerSheet from '../../catalog/components/CreaturePickerSheet';

type Props = {
  /** The picker offers only the parents in these pairs. */
  pairs: readonly BreedCombo[];
  selectedParent: Creature | undefined;
  onChange: (parent: Creature | undefined) => void;
};

export default function ParentFilterChip({ pairs, selectedParent, onChange }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parents = useMemo(() => {
    const parentIds = new Set(pairs.flatMap(({ parentA, parentB }) => [parentA, parentB]));
    return getAllSpecies(pack).filter(({ id }) => parentIds.has(id));
  }, [pack, pairs]);

  function handleSelect(parent: Creature) {
    setIsPickerOpen(false);
    onChange(parent);
  }

  if (selectedParent) {
    return (
      <Chip
        isSelected
        label={texts.getName(selectedParent)}
        trailingIcon="close"
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip
        label={t('breeding.parents.filter')}
        trailingIcon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CreaturePickerSheet
          title={t('breeding.parents.filter')}
          creatures={parents}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
