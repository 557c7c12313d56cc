import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FormTextField from '../../../components/FormTextField';
import IconWell from '../../../components/IconWell';
import Notice from '../../../components/Notice';
import OptionRow from '../../../components/OptionRow';
import type { ServerForm } from '../hooks/useServerForm';
import { DEFAULT_PORT, isPublicCleartext } from '../serverAddress';
import { canKeepPassword, resolveEndpoint } from '../serverForm';
import HostField from './HostField';
import PasswordField from './PasswordField';

type Props = {
  form: ServerForm;
  passwordOrigin: string | null;
  shouldFocusPassword: boolean;
  onSubmit: () => void;
};

export default function ServerFields({
  form,
  passwordOrigin,
  shouldFocusPassword,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const [host, port, useTls] = useWatch({ control, name: ['host', 'port', 'useTls'] });
  const endpoint = resolveEndpoint({ host, port, useTls });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('servers.form.name')}
        labelDetail={t('servers.optional')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('host')}
      />
      <HostField form={form} />
      <FormTextField
        control={control}
        name="port"
        label={t('servers.form.port')}
        hint={t('servers.form.portHint', { port: DEFAULT_PORT })}
        inputMode="numeric"
      />
      <PasswordField
        control={control}
        isOptional={canKeepPassword({ host, port, useTls }, passwordOrigin)}
        autoFocus={shouldFocusPassword}
        onSubmit={onSubmit}
      />
      <Card>
        <OptionRow
          role="checkbox"
          label={t('servers.form.tls')}
          leading={
            <IconWell
              icon={useTls ? 'lock-closed' : 'lock-open'}
              tone={useTls ? 'success' : 'muted'}
            />
          }
          isSelected={useTls}
          onPress={() => setValue('useTls', !useTls, { shouldDirty: true })}
        />
        <AppText variant="caption" color="textMuted">
          {t('servers.form.tlsHint')}
        </AppText>
      </Card>
      {endpoint && isPublicCleartext(endpoint) && (
        <Notice
          tone="warning"
          title={t('servers.form.cleartext.title')}
          message={t('servers.form.cleartext.message')}
        />
      )}
    </>
  );
}
