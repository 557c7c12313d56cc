import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField';
import type { ServerForm } from '../hooks/useServerForm';
import { resolveEndpoint } from '../serverForm';

const EXAMPLE_HOST = '192.168.1.20';

type Props = {
  form: ServerForm;
};

/** Accepts a whole URL. On blur, it moves the port and scheme to their own fields. */
export default function HostField({ form }: Props) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'host' });

  function handleBlur() {
    const endpoint = resolveEndpoint(form.getValues());
    if (endpoint) {
      onChange(endpoint.host);
      form.setValue('port', String(endpoint.port), { shouldDirty: true, shouldValidate: true });
      form.setValue('useTls', endpoint.useTls, { shouldDirty: true });
    }
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      label={t('servers.form.host')}
      hint={t('servers.form.hostHint')}
      placeholder={EXAMPLE_HOST}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('password')}
    />
  );
}
