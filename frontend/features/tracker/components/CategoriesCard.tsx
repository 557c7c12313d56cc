import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import ProgressBar from '../../../components/ProgressBar';
import Touchable from '../../../components/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING, type ToneName } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import { getCategoryCompletion } from '../../progress/completion';
import { PROGRESS_KINDS, type ProgressKind } from '../../progress/progress';
import { useProgressStore } from '../../progress/progressStore';

const CATEGORY_STYLES: Record<ProgressKind, { icon: IconName; tone: ToneName }> = {
  creature: { icon: 'paw', tone: 'Leaf' },
  boss: { icon: 'skull', tone: 'Fire' },
  tech: { icon: 'bulb', tone: 'Water' },
  item: { icon: 'cube', tone: 'Dark' },
};

type Props = {
  selectedKind: ProgressKind;
  onSelect: (kind: ProgressKind) => void;
};

export default function CategoriesCard({ selectedKind, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { pack } = useActivePack();
  const progress = useProgressStore();

  return (
    <Card style={styles.card}>
      {PROGRESS_KINDS.map((kind) => {
        const { doneCount, totalCount } = getCategoryCompletion(pack, progress, kind);
        const { icon, tone } = CATEGORY_STYLES[kind];
        const label = t(`tracker.categories.${kind}`);
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(kind)}
            style={[styles.row, isSelected && { borderColor: colors.primaryBorder }]}
          >
            <IconWell icon={icon} tone={tone} />
            <View style={styles.details}>
              <View style={styles.labels}>
                <AppText variant="bodyBold" style={styles.label}>
                  {label}
                </AppText>
                <AppText variant="small" color="textMuted">
                  {t('tracker.fraction', { done: doneCount, total: totalCount })}
                </AppText>
              </View>
              <ProgressBar
                label={label}
                value={doneCount}
                max={totalCount}
                color={tones[tone].text}
              />
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  details: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
