import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useCountdown } from '../hooks/useCountdown';

type Props = {
  /** Epoch milliseconds. */
  allowedAt: number;
  isLoading: boolean;
  onPress: () => void;
};

export default function ResendButton({ allowedAt, isLoading, onPress }: Props) {
  const { t } = useTranslation();
  const seconds = useCountdown(allowedAt);

  return (
    <Button
      variant="secondary"
      label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      isDisabled={seconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
