import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import Notice from '../../../components/Notice';
import type { PurchaseOutcome } from '../purchaseFlow';

const OUTCOME_TONES = {
  recorded: 'success',
  restored: 'success',
  nothingToRestore: 'muted',
  pending: 'muted',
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

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (outcome === 'unreachable' || outcome === 'unconfirmed') {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('common.offline.title')}
        message={message}
      />
    );
  }
  return <Notice tone={OUTCOME_TONES[outcome]} message={message} />;
}
