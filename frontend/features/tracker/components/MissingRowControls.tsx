import { useTranslation } from 'react-i18next';

import Checkbox from '../../../components/Checkbox';
import IconButton from '../../../components/IconButton';
import { showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import { openMap, useAppNavigation } from '../../../hooks/useAppNavigation';
import type { StackParamList } from '../../../types/navigation';
import { useCatchCountEditor } from '../../catches/hooks/useCatchCountEditor';
import type { TrackedRecord } from '../../progress/completion';
import type { ProgressKind } from '../../progress/progress';
import { setDone } from '../../progress/progressStore';

type Props = {
  kind: ProgressKind;
  record: TrackedRecord;
  /** Omitted for a record that is not on the map. */
  mapParams?: StackParamList['Map'];
};

export default function MissingRowControls({ kind, record, mapParams }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changeCatchCount = useCatchCountEditor();
  const name = useActivePack().texts.getName(record);
  const doneLabel = t(`progress.toggle.${kind}`, { name });

  function setRecordDone(isDone: boolean) {
    if (kind === 'creature') {
      changeCatchCount(record.id, isDone ? 1 : 0);
    } else {
      setDone(kind, [record.id], isDone);
    }
  }

  // The row leaves the list at once, so the toast is the only way to undo an accidental tap.
  function markDone() {
    setRecordDone(true);
    showToast({
      message: doneLabel,
      action: { label: t('common.undo'), onPress: () => setRecordDone(false) },
    });
  }

  return (
    <>
      {mapParams && (
        <IconButton
          icon="map-outline"
          label={t('tracker.showOnMap', { name })}
          onPress={() => openMap(navigation, mapParams)}
        />
      )}
      <Checkbox label={doneLabel} isChecked={false} onChange={markDone} />
    </>
  );
}
