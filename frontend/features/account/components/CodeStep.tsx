import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../../api/BackendError';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { showToast } from '../../../components/overlay/overlayStore';
import TextField from '../../../components/TextField';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { NUNITO } from '../../../constants/typefaces';
import { useServices } from '../../../context/ServicesContext';
import { requestCode, returnToEmailStep, signIn } from '../signInStore';
import ResendButton from './ResendButton';
import SignInErrorNotice from './SignInErrorNotice';

const CODE_LENGTH = 6;

type Props = {
  email: string;
  resendAllowedAt: number;
};

/** Accepts pasted spaces, and the full-width digits of Japanese and Chinese keyboards. */
function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

function getFieldError(t: TFunction, error: Error | null): string | undefined {
  if (hasErrorCode(error, 'code_locked')) {
    return t('account.code.locked');
  }
  return hasErrorCode(error, 'invalid_code') ? t('account.code.wrong') : undefined;
}

export default function CodeStep({ email, resendAllowedAt }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const errorCallbacks = {
    onMutate: () => setError(null),
    onError: (requestError: Error) => setError(requestError),
  };
  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn(services, enteredCode),
    ...errorCallbacks,
  });
  const resending = useMutation({
    mutationFn: () => requestCode(services.backend, email),
    onSuccess: () => {
      setCode('');
      showToast({ message: t('account.code.resent') });
    },
    ...errorCallbacks,
  });

  function handleCodeChange(text: string) {
    const newCode = extractCode(text);
    if (newCode === code || verification.isPending) {
      return;
    }
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  return (
    <>
      <SignInErrorNotice error={error} />
      <TextField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={getFieldError(t, error)}
        value={code}
        onChangeText={handleCodeChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={t('account.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <ButtonRow>
        <ResendButton
          key={resendAllowedAt}
          allowedAt={resendAllowedAt}
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
        <Button
          variant="secondary"
          label={t('account.code.changeEmail')}
          onPress={returnToEmailStep}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    ...NUNITO.bold,
    fontSize: TEXT_VARIANTS.title.fontSize,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
