import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import FormSheet from '../../../../components/FormSheet';
import TextField from '../../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../savedChain';

type Props = {
  title: string;
  initialNote?: string;
  /** Receives the trimmed note, which may be empty. */
  onSubmit: (note: string) => void;
  onClose: () => void;
};

export default function NoteSheet({ title, initialNote = '', onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [note, setNote] = useState(initialNote);

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={note !== initialNote}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => onSubmit(note.trim())} />}
    >
      <TextField
        label={t('chains.note')}
        labelDetail={`${note.length} / ${MAX_NOTE_LENGTH}`}
        placeholder={t('chains.addNote')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
