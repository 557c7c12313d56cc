import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconWell from '../../../../components/IconWell';
import ListRow from '../../../../components/ListRow';
import type { SavedChain } from '../../savedChain';
import { setChainNote } from '../../savedChainStore';
import NoteSheet from './NoteSheet';

type Props = {
  chain: SavedChain;
};

export default function ChainNote({ chain }: Props) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function handleSubmit(note: string) {
    setChainNote(chain.id, note);
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        variant="card"
        leading={<IconWell icon="create" />}
        title={t('chains.note')}
        subtitle={chain.note || t('chains.addNote')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NoteSheet
          title={t('common.edit')}
          initialNote={chain.note}
          onSubmit={handleSubmit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
