import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Checkbox from '../../../components/Checkbox';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import type { TrackedRecord } from '../completion';
import type { FlagKind } from '../progress';
import { setDone, useIsDone } from '../progressStore';

type Props = {
  kind: FlagKind;
  record: TrackedRecord;
};

/** The labelled "Collected" or "Unlocked" toggle under the hero of a detail screen. */
export default function DoneControl({ kind, record }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { texts } = useActivePack();
  const isDone = useIsDone(kind, record.id);
  const backgroundColor = isDone ? colors.successSurface : colors.surface;
  const borderColor = isDone ? colors.successBorder : colors.border;

  return (
    <Checkbox
      label={t(`progress.toggle.${kind}`, { name: texts.getName(record) })}
      isChecked={isDone}
      onChange={(isChecked) => setDone(kind, [record.id], isChecked)}
      style={[styles.control, { backgroundColor, borderColor }]}
    >
      <AppText variant="bodyBold" style={styles.label}>
        {t(`progress.done.${kind}`)}
      </AppText>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
