import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import Portrait from '../../../components/Portrait';
import { WORLD_GLYPH } from '../../../constants/glyphs/baseGlyphs';
import { useTheme } from '../../../context/ThemeContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRosterStore } from '../../roster/rosterStore';
import type { Base, World } from '../basesState';
import { createBase, deleteWorld, renameWorld } from '../basesStore';
import NameSheet from './NameSheet';

type Props = {
  world: World;
  bases: readonly Base[];
};

export default function WorldCard({ world, bases }: Props) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'renameWorld' | 'createBase'>();
  const closeSheet = () => setOpenSheet(undefined);

  function getUnusedBaseName(number: number): string {
    const name = t('bases.base.defaultName', { number });
    return bases.some((base) => base.name === name) ? getUnusedBaseName(number + 1) : name;
  }

  async function confirmDeletion() {
    const { individuals } = useRosterStore.getState();
    const importedCount = individuals.filter(({ worldId }) => worldId === world.id).length;
    const isConfirmed = await requestConfirmation({
      title: t('bases.deleteTitle', { name: world.name }),
      message:
        importedCount > 0
          ? t('bases.world.deleteWithRoster', { count: importedCount })
          : t('bases.world.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteWorld(world.id);
      showToast({ message: t('bases.deleted', { name: world.name }) });
    } catch {
      showToast({ tone: 'danger', message: t('storage.unsaved.title') });
    }
  }

  return (
    <Card>
      <ListRow
        title={world.name}
        subtitle={t('bases.baseCount', { count: bases.length })}
        leading={<Portrait glyph={WORLD_GLYPH} tone={tones.Water} size={48} />}
        controls={
          <>
            <IconButton
              icon="create-outline"
              label={t('bases.world.rename')}
              onPress={() => setOpenSheet('renameWorld')}
            />
            <IconButton
              icon="trash-outline"
              label={t('bases.world.delete')}
              onPress={confirmDeletion}
            />
          </>
        }
      />
      <ButtonRow>
        <Button
          icon="add"
          label={t('bases.base.create')}
          onPress={() => setOpenSheet('createBase')}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('screens.ImportSave')}
          onPress={() => navigation.push('ImportSave')}
        />
      </ButtonRow>
      {openSheet === 'renameWorld' && (
        <NameSheet
          title={t('bases.world.rename')}
          initialName={world.name}
          onSubmit={(name) => renameWorld(world.id, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'createBase' && (
        <NameSheet
          title={t('bases.base.create')}
          initialName={getUnusedBaseName(bases.length + 1)}
          onSubmit={(name) => createBase(world.id, name)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
