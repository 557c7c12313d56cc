import { StyleSheet, View } from 'react-native';

import Stepper from '../../../components/Stepper';
import { BORDER_WIDTH, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { WorkerGroup } from '../workCoverage';
import WorkLevels from './WorkLevels';

type Props = {
  group: WorkerGroup;
  onIncrement: () => void;
  onDecrement: () => void;
};

export default function WorkerRow({ group: { creature, qty }, onIncrement, onDecrement }: Props) {
  const { texts } = useActivePack();
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();

  const workLevels = <WorkLevels creature={creature} />;
  const stepper = (
    <Stepper
      label={texts.getName(creature)}
      value={qty}
      min={0}
      // No maximum: an add past the catch count must be refused with its explanation.
      max={Infinity}
      onChange={(newQty) => (newQty > qty ? onIncrement() : onDecrement())}
    />
  );

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {isNarrowScreen ? (
        <>
          <CreatureRow creature={creature} />
          <View style={styles.footer}>
            <View style={styles.workLevels}>{workLevels}</View>
            {stepper}
          </View>
        </>
      ) : (
        <CreatureRow creature={creature} subtitle={workLevels} controls={stepper} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTH },
  footer: { flexDirection: 'row', alignItems: 'center' },
  workLevels: { flex: 1 },
});
