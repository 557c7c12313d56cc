import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../components/overlay/overlayStore';

/** Asks whether typed text may be lost. A sheet with a form calls this before it closes. */
export function confirmDiscard(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
  });
}

/** Asks for confirmation before the user leaves a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard(t)) {
      navigation.dispatch(data.action);
    }
  });
}
