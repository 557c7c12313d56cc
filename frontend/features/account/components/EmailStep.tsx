import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../../api/BackendError';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import { useServices } from '../../../context/ServicesContext';
import { requestCode } from '../signInStore';
import SignInErrorNotice from './SignInErrorNotice';

type Props = {
  initialEmail: string;
};

function createEmailFormSchema(t: TFunction) {
  // The permissive pattern accepts non-Latin addresses. The backend validates strictly.
  const addressSchema = z.email({
    pattern: z.regexes.unicodeEmail,
    error: t('account.email.invalid'),
  });
  return z.object({ email: z.string().trim().toLowerCase().pipe(addressSchema) });
}

export default function EmailStep({ initialEmail }: Props) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEmailFormSchema(t)),
    defaultValues: { email: initialEmail },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => requestCode(backend, email),
    onError: (requestError) => {
      if (hasErrorCode(requestError, 'invalid_request')) {
        setError('email', { message: t('account.email.invalid') });
      }
    },
  });
  const submitForm = handleSubmit(({ email }) => mutate(email));

  return (
    <>
      <SignInErrorNotice error={error} />
      <FormTextField
        control={control}
        name="email"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isPending ? undefined : () => submitForm()}
      />
      <Button label={t('account.email.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
