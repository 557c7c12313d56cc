import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconHeader from '../../../components/IconHeader';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/theme';
import { useSessionStore } from '../sessionStore';
import { useSignInStore } from '../signInStore';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

type Props = {
  /** The heading of the email step. */
  title: string;
};

export default function SignInForm({ title }: Props) {
  const { t } = useTranslation();
  const { email, resendAllowedAt } = useSignInStore();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);

  if (resendAllowedAt !== undefined) {
    return (
      <View style={styles.form}>
        <IconHeader
          icon="mail-unread"
          tone="Water"
          title={t('account.code.title')}
          message={t('account.code.message', { email })}
        />
        <CodeStep email={email} resendAllowedAt={resendAllowedAt} />
      </View>
    );
  }
  return (
    <View style={styles.form}>
      <IconHeader icon="person" tone="Dark" title={title} message={t('account.signInMessage')} />
      {hasSessionExpired && <Notice tone="warning" message={t('account.sessionExpired')} />}
      <EmailStep initialEmail={email} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
