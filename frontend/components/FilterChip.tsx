import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import ButtonRow from './ButtonRow';
import Chip from './Chip';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

export type FilterOption<Value> = { value: Value; label: string; leading?: ReactNode };

type Props<Value> = {
  label: string;
  options: readonly FilterOption<Value>[];
  selectedValues: readonly Value[];
  onChange: (selectedValues: Value[]) => void;
};

/** A chip that opens a sheet of checkboxes and summarizes the selection. */
export default function FilterChip<Value extends string | number>({
  label,
  options,
  selectedValues,
  onChange,
}: Props<Value>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function getSummary(): string {
    if (selectedValues.length > 1) {
      return t('common.labelWithCount', { label, total: selectedValues.length });
    }
    return options.find((option) => option.value === selectedValues[0])?.label ?? label;
  }

  return (
    <>
      <Chip
        label={getSummary()}
        trailingIcon="chevron-down"
        isSelected={selectedValues.length > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={
            <ButtonRow>
              <Button label={t('common.clear')} variant="secondary" onPress={() => onChange([])} />
              <Button label={t('common.done')} onPress={closeSheet} />
            </ButtonRow>
          }
        >
          {options.map((option) => (
            <OptionRow
              key={option.value}
              role="checkbox"
              label={option.label}
              leading={option.leading}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => onChange(xor(selectedValues, [option.value]))}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
