import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import SectionHeader from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { PreviewRow } from '../import/previewRows';
import BaseRow from './BaseRow';

type Props = {
  row: PreviewRow;
};

export default function ImportPreviewRow({ row }: Props) {
  const { t } = useTranslation();

  switch (row.type) {
    case 'worldHeader': {
      const { source, replacedWorld } = row.world;
      const badge = replacedWorld ? (
        <Badge tone="warning" icon="sync" label={t('saveImport.existingWorld')} />
      ) : (
        <Badge tone="success" icon="add" label={t('saveImport.newWorld')} />
      );
      return (
        <View style={styles.header}>
          <SectionHeader title={replacedWorld?.name ?? source.name} accessory={badge} />
        </View>
      );
    }
    case 'base':
      return <BaseRow name={row.base.name} workerGroups={row.base.workerGroups} />;
    case 'catchCountHeader':
      return (
        <View style={styles.header}>
          <SectionHeader title={t('saveImport.catchCounts')} />
        </View>
      );
    case 'catchCount': {
      const { species, currentCount, newCount } = row.change;
      const label = t('saveImport.countChange', { currentCount, newCount });
      return (
        <CreatureRow
          variant="card"
          creature={species}
          value={<Badge tone="success" label={label} />}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
});
