import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import { MAX_IMPORT_FILE_MEGABYTES } from '../../../config/limits';
import { useServices } from '../../../context/ServicesContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import ImportInstructions from '../components/ImportInstructions';
import ImportPreview from '../components/ImportPreview';
import { readSummaryFile, type SummaryFileResult } from '../import/readSummaryFile';

export default function ImportSaveScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const [file, setFile] = useState<SummaryFileResult | { status: 'reading' }>();
  useAnnouncement(file?.status === 'rejected' ? t('saveImport.errors.title') : undefined);

  async function pickFile() {
    setFile({ status: 'reading' });
    setFile(await readSummaryFile(files));
  }

  if (file?.status === 'read') {
    return (
      <ImportPreview
        fileName={file.fileName}
        summary={file.summary}
        onCancel={() => setFile(undefined)}
      />
    );
  }

  const pickButton = (
    <Button
      icon="folder-open"
      label={t('saveImport.chooseFile')}
      isLoading={file?.status === 'reading'}
      onPress={pickFile}
    />
  );

  return (
    <ScrollContent>
      {file?.status === 'rejected' ? (
        <View role="alert">
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title={t('saveImport.errors.title')}
            message={t(`saveImport.errors.${file.rejection.reason}`, {
              field: file.rejection.fieldPath,
              limit: MAX_IMPORT_FILE_MEGABYTES,
            })}
          >
            {pickButton}
          </EmptyState>
        </View>
      ) : (
        <EmptyState
          icon="download"
          title={t('saveImport.intro.title')}
          message={t('saveImport.intro.message')}
        >
          {pickButton}
        </EmptyState>
      )}
      <ImportInstructions />
    </ScrollContent>
  );
}
