import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import { playSelectionHaptic } from '../../../components/haptics';
import Sheet from '../../../components/Sheet';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { setPlayerLevel, usePlayerLevel } from '../playerLevelStore';

type Props = {
  onClose: () => void;
};

export default function PlayerLevelSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const playerLevel = usePlayerLevel();
  const maxLevel = Math.max(1, ...pack.getTable('technologies').map(({ level }) => level));

  function selectLevel(level: number) {
    playSelectionHaptic();
    setPlayerLevel(level);
    onClose();
  }

  return (
    <Sheet title={t('technology.yourLevel')} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {range(1, maxLevel + 1).map((level) => (
          <View key={level} style={styles.cell}>
            <Chip
              role="radio"
              label={String(level)}
              isSelected={level === playerLevel}
              onPress={() => selectLevel(level)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xs },
  // Five to a line, and fewer with large text.
  cell: { minWidth: '18.5%' },
});
