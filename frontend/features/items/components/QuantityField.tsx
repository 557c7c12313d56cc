import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import { playSelectionHaptic } from '../../../components/haptics';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import WrapRow from '../../../components/WrapRow';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import { MAX_QUANTITY, MIN_QUANTITY, parseQuantity } from '../quantity';

const PRESET_QUANTITIES = [1, 10, 100, 1000];

type Props = {
  quantity: number;
  hint?: string;
  /** Receives only valid quantities, so the totals keep the last one while the text is invalid. */
  onChange: (quantity: number) => void;
};

/** A stepper whose value can also be typed or set from a preset. */
export default function QuantityField({ quantity, hint, onChange }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? String(quantity);
  const isInvalid = text !== '' && parseQuantity(text) === undefined;
  const label = t('items.quantity.label');

  function handleChangeText(newText: string) {
    setTypedText(newText);
    onChange(parseQuantity(newText) ?? quantity);
  }

  function selectQuantity(newQuantity: number) {
    playSelectionHaptic();
    setTypedText(undefined);
    onChange(newQuantity);
  }

  return (
    <>
      <TextField
        label={label}
        hint={hint}
        error={isInvalid ? t('items.quantity.invalid', { max: MAX_QUANTITY }) : undefined}
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(undefined)}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        accessory={
          <>
            <IconButton
              icon="remove"
              label={t('common.decrease', { label })}
              isDisabled={quantity <= MIN_QUANTITY}
              onPress={() => selectQuantity(quantity - 1)}
            />
            <IconButton
              icon="add"
              label={t('common.increase', { label })}
              isDisabled={quantity >= MAX_QUANTITY}
              onPress={() => selectQuantity(quantity + 1)}
            />
          </>
        }
      />
      <WrapRow>
        {PRESET_QUANTITIES.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatNumber(preset)}
            isSelected={preset === quantity}
            onPress={() => selectQuantity(preset)}
          />
        ))}
      </WrapRow>
    </>
  );
}
