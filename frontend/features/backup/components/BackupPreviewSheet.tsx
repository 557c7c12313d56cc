import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import type { StoreUpdate } from '../../../storage/persistedStore';
import { listCountChanges } from '../backupPreview';

type Props = {
  updates: readonly StoreUpdate[];
  onConfirm: () => void;
  onClose: () => void;
};

export default function BackupPreviewSheet({ updates, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();

  return (
    <Sheet
      title={t('backup.preview.title')}
      onClose={onClose}
      footer={<Button label={t('backup.preview.confirm')} onPress={onConfirm} />}
    >
      <Card>
        <View style={styles.row}>
          <View style={styles.label} />
          <AppText variant="captionBold" color="textMuted" align="right" style={styles.count}>
            {t('backup.preview.current')}
          </AppText>
          <AppText variant="captionBold" color="textMuted" align="right" style={styles.count}>
            {t('backup.preview.incoming')}
          </AppText>
        </View>
        {listCountChanges(updates).map(({ labelKey, currentCount, incomingCount }) => (
          <View key={labelKey} accessible style={styles.row}>
            <AppText style={styles.label}>{t(labelKey)}</AppText>
            <AppText color="textMuted" align="right" style={styles.count}>
              {formatNumber(currentCount)}
            </AppText>
            <AppText
              variant="bodyBold"
              color={incomingCount < currentCount ? 'danger' : 'text'}
              align="right"
              style={styles.count}
            >
              {formatNumber(incomingCount)}
            </AppText>
          </View>
        ))}
      </Card>
      <Notice tone="warning" message={t('backup.preview.warning')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  count: { width: '24%' },
});
