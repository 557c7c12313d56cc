import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '../hooks/useDiscardGuard';
import Sheet from './Sheet';

type Props = ComponentProps<typeof Sheet> & {
  hasUnsavedChanges: boolean;
};

/** A `Sheet` that asks for confirmation before it closes with unsaved changes. */
export default function FormSheet({ hasUnsavedChanges, onClose, ...sheetProps }: Props) {
  const { t } = useTranslation();

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard(t))) {
      onClose();
    }
  }

  return <Sheet {...sheetProps} onClose={requestClose} />;
}
