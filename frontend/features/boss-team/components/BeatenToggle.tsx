import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Checkbox from '../../../components/Checkbox';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { Encounter } from '../../../data/schema/encounter';
import { setDone, useIsDone } from '../../progress/progressStore';

type Props = {
  encounter: Encounter;
};

export default function BeatenToggle({ encounter }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const { colors } = useTheme();
  const isBeaten = useIsDone('boss', encounter.id);

  return (
    <Checkbox
      label={t('progress.toggle.boss', { name: texts.getName(encounter) })}
      isChecked={isBeaten}
      onChange={(isChecked) => setDone('boss', [encounter.id], isChecked)}
      style={[
        styles.toggle,
        {
          backgroundColor: isBeaten ? colors.successSurface : colors.surface,
          borderColor: isBeaten ? colors.successBorder : colors.border,
        },
      ]}
    >
      <AppText variant="bodyBold">{t('progress.done.boss')}</AppText>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
