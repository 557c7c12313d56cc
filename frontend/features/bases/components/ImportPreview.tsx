import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import VirtualList from '../../../components/VirtualList';
import { BORDER_WIDTH, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { MAX_ROSTER_SIZE } from '../../roster/individual';
import { useSaveImport } from '../hooks/useSaveImport';
import { listPreviewRows } from '../import/previewRows';
import type { SaveSummary } from '../saveSummary';
import ImportOverview from './ImportOverview';
import ImportPreviewRow from './ImportPreviewRow';

type Props = {
  fileName: string;
  summary: SaveSummary;
  onCancel: () => void;
};

export default function ImportPreview({ fileName, summary, onCancel }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plan, isSaving, confirmImport } = useSaveImport(summary);

  return (
    <>
      <VirtualList
        data={listPreviewRows(plan)}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <ImportPreviewRow row={row} />}
        ListHeaderComponent={<ImportOverview fileName={fileName} plan={plan} />}
      />
      <View style={[styles.footer, { borderColor: colors.border }]}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={isSaving}
            onPress={onCancel}
          />
          <Button
            label={t('saveImport.confirm')}
            isDisabled={plan.rosterSize > MAX_ROSTER_SIZE}
            isLoading={isSaving}
            onPress={confirmImport}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
  },
});
