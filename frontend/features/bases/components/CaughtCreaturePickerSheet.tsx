import { type ComponentProps, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Sheet from '../../../components/Sheet';
import { useActivePack } from '../../../context/PackContext';
import { getAllSpecies } from '../../../data/species';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import CreaturePickerSheet from '../../catalog/components/CreaturePickerSheet';
import { useProgressStore } from '../../progress/progressStore';

type Props = Omit<ComponentProps<typeof CreaturePickerSheet>, 'creatures'>;

/** Picks one of the caught species, or explains how to mark the first one. */
export default function CaughtCreaturePickerSheet({ title, onClose, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const navigation = useAppNavigation();
  const catchRecords = useProgressStore((progress) => progress.creature);
  const caughtSpecies = useMemo(
    () => getAllSpecies(pack).filter(({ id }) => catchRecords[id]?.done),
    [pack, catchRecords],
  );

  function openIndex() {
    onClose();
    navigation.navigate('IndexTab', { screen: 'Index', pop: true });
  }

  if (caughtSpecies.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState icon="paw" title={t('catches.none.title')} message={t('catches.none.message')}>
          <Button label={t('catches.none.openIndex')} onPress={openIndex} />
        </EmptyState>
      </Sheet>
    );
  }
  return (
    <CreaturePickerSheet
      {...pickerProps}
      title={title}
      creatures={caughtSpecies}
      onClose={onClose}
    />
  );
}
