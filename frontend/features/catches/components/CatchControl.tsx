import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Stepper from '../../../components/Stepper';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Creature } from '../../../data/schema/creature';
import { useCatchCount } from '../../progress/progressStore';
import { useCatchCountEditor } from '../hooks/useCatchCountEditor';
import CaughtCheckbox from './CaughtCheckbox';

const MAX_CATCH_COUNT = 9999;

type Props = {
  species: Creature;
};

export default function CatchControl({ species }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const catchCount = useCatchCount(species.id);
  const changeCatchCount = useCatchCountEditor();
  const isCaught = catchCount > 0;
  const surfaceColors = isCaught
    ? { backgroundColor: colors.successSurface, borderColor: colors.successBorder }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.control, surfaceColors]}>
      <CaughtCheckbox species={species} style={styles.checkbox}>
        <AppText variant="bodyBold" style={styles.label}>
          {t('progress.done.creature')}
        </AppText>
      </CaughtCheckbox>
      <Stepper
        label={t('progress.catchCount')}
        value={catchCount}
        min={0}
        max={MAX_CATCH_COUNT}
        onChange={(count) => changeCatchCount(species.id, count)}
        buttonTone={isCaught ? 'plain' : 'muted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: BORDER_WIDTH, borderRadius: RADIUS.control },
  checkbox: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-start', paddingLeft: SPACING.sm },
  label: { flexShrink: 1 },
});
