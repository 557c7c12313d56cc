import { useTranslation } from 'react-i18next';

import { BackendError, hasErrorCode } from '../../../api/BackendError';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import { useIsOffline } from '../../../hooks/useIsOffline';

const SECONDS_PER_MINUTE = 60;

type Props = {
  error: Error | null;
};

/** Explains every failure except a refused email address or code, which shows beside its field. */
export default function SignInErrorNotice({ error }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <OfflineBanner />;
  }
  if (!error || hasErrorCode(error, 'invalid_request', 'invalid_code', 'code_locked')) {
    return null;
  }
  // Saving the session is the only step of signing in that is not a backend call.
  if (!(error instanceof BackendError)) {
    return <Notice tone="danger" message={t('account.errors.storageFailed')} />;
  }
  if (hasErrorCode(error, 'rate_limited')) {
    const seconds = error.refusal?.retryAfterSeconds ?? SECONDS_PER_MINUTE;
    const minutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
    return <Notice tone="danger" message={t('account.errors.rateLimited', { minutes })} />;
  }
  if (hasErrorCode(error, 'email_unavailable')) {
    return <Notice tone="danger" message={t('account.errors.emailUnavailable')} />;
  }
  return <OfflineBanner />;
}
