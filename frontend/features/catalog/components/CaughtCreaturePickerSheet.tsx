import { type ComponentProps, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Sheet from '../../../components/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProgressStore } from '../../progress/progressStore';
import CreaturePickerSheet from './CreaturePickerSheet';

type Props = ComponentProps<typeof CreaturePickerSheet>;

/** Offers the caught species among `creatures`, or explains how to mark the first one. */
export default function CaughtCreaturePickerSheet({
  title,
  creatures,
  onClose,
  ...pickerProps
}: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catchRecords = useProgressStore((progress) => progress.creature);
  const caughtSpecies = useMemo(
    () => creatures.filter(({ id }) => catchRecords[id]?.done),
    [creatures, catchRecords],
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
