import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { PurchaseOutcome } from '../purchaseFlow';

const OUTCOME_TONES = {
  recorded: 'success',
  restored: 'success',
  nothingToRestore: 'muted',
  pending: 'muted',
  unreachable: 'warning',
  unconfirmed: 'warning',
  failed: 'danger',
  refused: 'danger',
  otherAccount: 'danger',
} as const;

type Props = {
  outcome: Exclude<PurchaseOutcome, 'cancelled'>;
};

export default function OutcomeNotice({ outcome }: Props) {
  const { t } = useTranslation();
  // The offline message says to try again, which after a payment would mean paying twice.
  const message =
    outcome === 'unreachable' ? t('common.offline.message') : t(`store.outcomes.${outcome}`);
  const tone = OUTCOME_TONES[outcome];

  // `Notice` announces the danger tone itself.
  useAnnouncement(tone === 'danger' ? undefined : message);

  if (outcome === 'unreachable' || outcome === 'unconfirmed') {
    return (
      <Notice
        tone={tone}
        icon="cloud-offline"
        title={t('common.offline.title')}
        message={message}
      />
    );
  }
  return <Notice tone={tone} message={message} />;
}
