import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import ListRow, { type ListRowProps } from '../../../components/ListRow';
import Portrait from '../../../components/Portrait';
import WrapRow from '../../../components/WrapRow';
import { BASE_GLYPH } from '../../../constants/glyphs/baseGlyphs';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useTheme } from '../../../context/ThemeContext';
import { analyzeBase, listBaseWarnings, type WorkerGroup } from '../workCoverage';
import WorkerPortraits from './WorkerPortraits';

type Props = Pick<ListRowProps, 'onPress' | 'controls'> & {
  name: string;
  workerGroups: readonly WorkerGroup[];
};

export default function BaseRow({ name, workerGroups, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { tones } = useTheme();
  const analysis = analyzeBase(workerGroups);
  const warnings = listBaseWarnings(analysis, pack.getTable('rules').maxBaseWorkerCount);

  return (
    <ListRow
      {...rowProps}
      variant="card"
      title={name}
      leading={<Portrait glyph={BASE_GLYPH} tone={tones.Leaf} size={48} />}
      subtitle={
        <View style={styles.details}>
          <WrapRow>
            <AppText variant="small" color="textMuted">
              {t('bases.workerCount', { count: analysis.workerCount })}
            </AppText>
            {warnings.length > 0 && (
              <Badge
                tone="warning"
                icon="warning"
                label={t('bases.warningCount', { count: warnings.length })}
              />
            )}
          </WrapRow>
          {workerGroups.length > 0 && <WorkerPortraits workerGroups={workerGroups} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  details: { gap: 6, paddingBottom: SPACING.xs },
});
