import { omitBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import FormSheet from '../../../../components/FormSheet';
import IvFields from '../../../roster/components/IvFields';
import { useIvForm } from '../../../roster/hooks/useIvForm';
import type { Ivs } from '../../../roster/individual';

type Props = {
  minIvs: Ivs;
  onSubmit: (minIvs: Ivs) => void;
  onClose: () => void;
};

export default function MinIvSheet({ minIvs, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useIvForm(minIvs);

  const submitForm = handleSubmit((ivs) => {
    // Every creature meets a minimum of 0, even one whose IV is unknown.
    onSubmit(omitBy(ivs, (minIv) => minIv === 0));
    onClose();
  });

  return (
    <FormSheet
      title={t('planner.minIvs')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submitForm} />}
    >
      <AppText variant="small" color="textMuted">
        {t('planner.minIvsHint')}
      </AppText>
      <IvFields control={control} />
    </FormSheet>
  );
}
