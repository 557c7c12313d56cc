import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import type { ScreenProps } from '../../../types/navigation';
import { findSelectedWorld } from '../basesState';
import { createWorld, useBasesStore } from '../basesStore';
import BaseList from '../components/BaseList';
import NameSheet from '../components/NameSheet';

export default function BasesScreen({ navigation }: ScreenProps<'Bases'>) {
  const { t } = useTranslation();
  const selectedWorld = useBasesStore(findSelectedWorld);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const openNameSheet = () => setIsNameSheetOpen(true);

  return (
    <>
      {selectedWorld ? (
        <BaseList world={selectedWorld} onCreateWorld={openNameSheet} />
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
