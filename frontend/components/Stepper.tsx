import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, type ToneName } from '../constants/theme';
import { useNumberFormat } from '../hooks/useNumberFormat';
import AppText from './AppText';
import { playSelectionHaptic } from './haptics';
import IconWell from './IconWell';
import Touchable from './Touchable';

const WELL_SIZE = 32;

type Props = {
  /** Names the quantity for screen readers, as in "Increase {{label}}". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  buttonTone?: ToneName;
};

export default function Stepper({ label, value, min, max, onChange, buttonTone }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();

  function changeValue(delta: number) {
    playSelectionHaptic();
    onChange(value + delta);
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <Touchable
        aria-label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
        style={styles.button}
      >
        <IconWell icon="remove" tone={buttonTone} size={WELL_SIZE} />
      </Touchable>
      <View aria-live="polite" collapsable={false} style={styles.value}>
        <AppText variant="bodyBold" align="center">
          {formatNumber(value)}
        </AppText>
      </View>
      <Touchable
        aria-label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
        style={styles.button}
      >
        <IconWell icon="add" tone={buttonTone} size={WELL_SIZE} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 18 },
});
