import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import Toolbar from '../../../components/Toolbar';
import type { ScreenProps } from '../../../types/navigation';
import { findSelectedWorld } from '../basesState';
import { createWorld, selectWorld, useBasesStore } from '../basesStore';
import BaseList from '../components/BaseList';
import NameSheet from '../components/NameSheet';

export default function BasesScreen({ navigation }: ScreenProps<'Bases'>) {
  const { t } = useTranslation();
  const worlds = useBasesStore((state) => state.worlds);
  const selectedWorld = useBasesStore(findSelectedWorld);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const openNameSheet = () => setIsNameSheetOpen(true);

  return (
    <>
      {selectedWorld ? (
        <>
          <Toolbar>
            <ChipBar>
              <Chip icon="add" label={t('bases.world.create')} onPress={openNameSheet} />
              {worlds.map((world) => (
                <Chip
                  key={world.id}
                  role="radio"
                  label={world.name}
                  isSelected={world === selectedWorld}
                  onPress={() => selectWorld(world.id)}
                />
              ))}
            </ChipBar>
          </Toolbar>
          <BaseList key={selectedWorld.id} world={selectedWorld} />
        </>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="earth"
            tone="Water"
            title={t('bases.noWorlds.title')}
            message={t('bases.noWorlds.message')}
          >
            <Button icon="add" label={t('bases.world.create')} onPress={openNameSheet} />
            <Button
              variant="secondary"
              icon="download-outline"
              label={t('screens.ImportSave')}
              onPress={() => navigation.push('ImportSave')}
            />
          </EmptyState>
        </ScrollContent>
      )}
      {isNameSheetOpen && (
        <NameSheet
          title={t('bases.world.create')}
          onSubmit={createWorld}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </>
  );
}
