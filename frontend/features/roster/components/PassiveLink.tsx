import { StyleSheet } from 'react-native';

import Badge from '../../../components/Badge';
import Touchable from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { findRecord } from '../../../data/records';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getSkillAppearance } from '../../skills/skillAppearance';

type Props = {
  passiveId: string;
};

/** A badge that opens the passive's detail screen. It hides an id that the active pack lacks. */
export default function PassiveLink({ passiveId }: Props) {
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();
  const passive = findRecord(pack, 'skills', passiveId);

  if (!passive) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.push('SkillDetail', { skillId: passiveId })}
      style={styles.target}
    >
      <Badge label={texts.getName(passive)} {...getSkillAppearance(passive)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from spreading the lines of badges.
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
  },
});
