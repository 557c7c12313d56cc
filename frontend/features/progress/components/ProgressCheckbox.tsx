import { useTranslation } from 'react-i18next';

import Checkbox from '../../../components/Checkbox';
import type { FlagKind } from '../progress';
import { setDone, useIsDone } from '../progressStore';

type Props = {
  kind: FlagKind;
  refId: string;
  /** The display name of the record, for screen readers. */
  name: string;
};

export default function ProgressCheckbox({ kind, refId, name }: Props) {
  const { t } = useTranslation();
  const isDone = useIsDone(kind, refId);

  return (
    <Checkbox
      label={t(`progress.toggle.${kind}`, { name })}
      isChecked={isDone}
      onChange={(isChecked) => setDone(kind, [refId], isChecked)}
    />
  );
}
