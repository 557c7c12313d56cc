import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { SPACING } from '../../../constants/theme';
import type { DownloadProgress } from '../../../services/packStorage';

const BYTES_PER_MEGABYTE = 1_000_000;

type Props = {
  progress: DownloadProgress;
};

function convertToMegabytes(byteCount: number): number {
  return round(byteCount / BYTES_PER_MEGABYTE, 1);
}

export default function DownloadProgressBar({ progress }: Props) {
  const { t } = useTranslation();
  const { receivedBytes, totalBytes } = progress;

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="smallBold">{t('dataUpdate.downloading')}</AppText>
        {totalBytes !== undefined && (
          <AppText variant="small" color="textMuted">
            {t('dataUpdate.progress', {
              done: convertToMegabytes(receivedBytes),
              total: convertToMegabytes(totalBytes),
            })}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={t('dataUpdate.downloading')}
        value={receivedBytes}
        max={totalBytes ?? 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
