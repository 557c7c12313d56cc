import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import { MAX_PASSIVE_COUNT } from '../individual';
import PassivePickerSheet from './PassivePickerSheet';
import SelectedPassiveChips, { type PassiveSelectionProps } from './SelectedPassiveChips';

type Props = PassiveSelectionProps & {
  hasRosterFilter?: boolean;
};

/** The selected passives and a chip that opens the picker. It goes inside a `WrapRow`. */
export default function PassiveSelector({ selectedIds, hasRosterFilter, onChange }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePickerClose(nextIds: string[]) {
    setIsPickerOpen(false);
    onChange(nextIds);
  }

  return (
    <>
      <SelectedPassiveChips selectedIds={selectedIds} onChange={onChange} />
      {selectedIds.length < MAX_PASSIVE_COUNT && (
        <Chip icon="add" label={t('roster.passives')} onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <PassivePickerSheet
          initialIds={selectedIds}
          hasRosterFilter={hasRosterFilter}
          onClose={handlePickerClose}
        />
      )}
    </>
  );
}
