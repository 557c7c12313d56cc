import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { commitStoreUpdates, createStoreUpdate } from '../../../storage/persistedStore';
import { StorageLimitError } from '../../../storage/validatedStorage';
import { useProgressStore } from '../../progress/progressStore';
import { useRosterStore } from '../../roster/rosterStore';
import { useBasesStore } from '../basesStore';
import { applyImportPlan } from '../import/applyImportPlan';
import { createImportPlan, type ImportPlan, type ImportTarget } from '../import/importPlan';
import { resolveSummary } from '../import/resolveSummary';
import type { SaveSummary } from '../saveSummary';

type SaveImport = { plan: ImportPlan; isSaving: boolean; confirmImport: () => Promise<void> };

function commitImport({ basesState, progress, individuals }: ImportTarget): Promise<void> {
  return commitStoreUpdates([
    createStoreUpdate(useBasesStore, basesState),
    createStoreUpdate(useProgressStore, progress),
    createStoreUpdate(useRosterStore, { individuals }),
  ]);
}

/** The plan follows the stores, because the user can edit data in another tab before confirming. */
export function useSaveImport(summary: SaveSummary): SaveImport {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const navigation = useAppNavigation();
  const basesState = useBasesStore();
  const progress = useProgressStore();
  const individuals = useRosterStore((roster) => roster.individuals);
  // Keeps the preview unchanged while the import itself updates the stores.
  const [confirmedPlan, setConfirmedPlan] = useState<ImportPlan>();

  const resolvedSummary = useMemo(
    () => resolveSummary(pack, summary, t('saveImport.defaultName')),
    [pack, summary, t],
  );
  const plan = useMemo(
    () => confirmedPlan ?? createImportPlan(resolvedSummary, { basesState, progress, individuals }),
    [confirmedPlan, resolvedSummary, basesState, progress, individuals],
  );

  async function confirmImport(): Promise<void> {
    setConfirmedPlan(plan);
    try {
      await commitImport(applyImportPlan({ basesState, progress, individuals }, plan, randomUUID));
    } catch (error) {
      const reason = error instanceof StorageLimitError ? 'storageLimit' : 'writeFailed';
      showToast({ tone: 'danger', message: t(`saveImport.${reason}`) });
      setConfirmedPlan(undefined);
      return;
    }
    showToast({ message: t('saveImport.imported') });
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.popTo(previousRoute?.name === 'Roster' ? 'Roster' : 'Bases');
  }

  return { plan, isSaving: confirmedPlan !== undefined, confirmImport };
}
