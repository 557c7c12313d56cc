import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';
import type { ServerForm } from '../hooks/useServerForm';

type Props = {
  control: ServerForm['control'];
  /** True while a stored password applies to the address in the form. */
  isOptional: boolean;
  autoFocus: boolean;
  onSubmit: () => void;
};

export default function PasswordField({ control, isOptional, autoFocus, onSubmit }: Props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      control={control}
      name="password"
      label={t('servers.form.password')}
      hint={isOptional ? t('servers.form.passwordKeepHint') : t('servers.form.passwordHint')}
      autoFocus={autoFocus}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('servers.form.hidePassword') : t('servers.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
