import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FormSheet from '../../../components/FormSheet';
import SegmentedControl from '../../../components/SegmentedControl';
import WrapRow from '../../../components/WrapRow';
import { GENDERS } from '../../../constants/game';
import type { Creature } from '../../../data/schema/creature';
import { useIvForm } from '../hooks/useIvForm';
import { useRosterActions } from '../hooks/useRosterActions';
import type { Individual } from '../individual';
import IvFields from './IvFields';
import PassiveSelector from './PassiveSelector';
import SpeciesSelector from './SpeciesSelector';

export type IndividualSheetSubject = {
  species?: Creature;
  /** The individual to edit. Without one, the sheet adds a new individual. */
  individual?: Individual;
};

type Props = IndividualSheetSubject & {
  onClose: () => void;
};

function getInitialChoices({
  species,
  individual,
}: IndividualSheetSubject): Pick<Individual, 'gender' | 'passiveIds'> {
  return {
    gender: individual?.gender ?? 'male',
    passiveIds: individual?.passiveIds ?? species?.passiveIds ?? [],
  };
}

export default function IndividualSheet({ species: initialSpecies, individual, onClose }: Props) {
  const { t } = useTranslation();
  const { saveWithToast, removeWithUndo } = useRosterActions();
  const { control, formState, handleSubmit, reset: resetIvs } = useIvForm(individual?.ivs);
  const [species, setSpecies] = useState(initialSpecies);
  const [changes, setChanges] = useState<Partial<Individual>>({});
  const initialChoices = getInitialChoices({ species, individual });
  const choices = { ...initialChoices, ...changes };

  function createSubmitHandler(onSaved: () => void) {
    return handleSubmit((ivs) => {
      const fields = { id: randomUUID(), ...individual, ...choices, ivs };
      if (species && saveWithToast({ ...fields, creatureId: species.id })) {
        onSaved();
      }
    });
  }

  function resetForm() {
    setChanges({});
    resetIvs();
  }

  function handleDelete(savedIndividual: Individual) {
    removeWithUndo(savedIndividual);
    onClose();
  }

  const footer = (
    <ButtonRow>
      {individual ? (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => handleDelete(individual)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('roster.addAnother')}
          isDisabled={!species}
          onPress={createSubmitHandler(resetForm)}
        />
      )}
      <Button
        label={t('common.save')}
        isDisabled={!species}
        onPress={createSubmitHandler(onClose)}
      />
    </ButtonRow>
  );

  return (
    <FormSheet
      title={individual ? t('common.edit') : t('roster.add')}
      hasUnsavedChanges={formState.isDirty || !isEqual(choices, initialChoices)}
      onClose={onClose}
      footer={footer}
    >
      <SpeciesSelector
        label={t('creatures.boss.species')}
        species={species}
        onChange={setSpecies}
      />
      <SegmentedControl
        options={GENDERS.map((value) => ({ value, label: t(`catalog.genders.${value}`) }))}
        selectedValue={choices.gender}
        onChange={(gender) => setChanges({ ...changes, gender })}
      />
      <AppText variant="bodyBold">{t('roster.passives')}</AppText>
      <WrapRow>
        <PassiveSelector
          selectedIds={choices.passiveIds}
          onChange={(passiveIds) => setChanges({ ...changes, passiveIds })}
        />
      </WrapRow>
      <AppText variant="bodyBold">{t('roster.ivs')}</AppText>
      <IvFields control={control} />
    </FormSheet>
  );
}
