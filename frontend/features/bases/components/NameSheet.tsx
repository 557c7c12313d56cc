import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../../components/Button';
import FormSheet from '../../../components/FormSheet';
import FormTextField from '../../../components/FormTextField';
import { MAX_NAME_LENGTH } from '../basesState';

type Props = {
  title: string;
  initialName?: string;
  /** Receives the trimmed name. `onClose` is called afterwards. */
  onSubmit: (name: string) => void;
  onClose: () => void;
};

/** Asks for the name of a world or a base. */
export default function NameSheet({ title, initialName = '', onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const formSchema = z.object({ name: z.string().trim().min(1, t('bases.name.required')) });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });

  const submitForm = handleSubmit(({ name }) => {
    onSubmit(name);
    onClose();
  });

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('bases.name.label')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
