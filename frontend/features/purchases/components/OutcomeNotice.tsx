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
  unconfirmed: 'success',
  failed: 'danger',
  refused: 'danger',
  otherAccount: 'danger',
} as const;

type Props = {
  /** A cancellation needs no explanation, and the offline banner covers an unreachable service. */
  outcome: Exclude<PurchaseOutcome, 'cancelled' | 'unreachable'>;
};

export default function OutcomeNotice({ outcome }: Props) {
  const { t } = useTranslation();
  const message = t(`store.outcomes.${outcome}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Notice tone={OUTCOME_TONES[outcome]} message={message} />;
}
