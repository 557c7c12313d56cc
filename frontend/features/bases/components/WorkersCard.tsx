import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { showToast } from '../../../components/overlay/overlayStore';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { getAllSpecies } from '../../../data/species';
import CaughtCreaturePickerSheet from '../../catalog/components/CaughtCreaturePickerSheet';
import type { Base } from '../basesState';
import { unassignCreature } from '../basesStore';
import { useWorkerAssignment } from '../hooks/useWorkerAssignment';
import { countWorkers, type WorkerGroup } from '../workCoverage';
import WorkerRow from './WorkerRow';
import WorkLevels from './WorkLevels';

type Props = {
  base: Base;
  workerGroups: readonly WorkerGroup[];
};

export default function WorkersCard({ base, workerGroups }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { getAvailability, addWorker } = useWorkerAssignment(base);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function removeWorker({ creature, qty }: WorkerGroup) {
    unassignCreature(base.id, creature.id);
    if (qty === 1) {
      showToast({
        message: t('bases.workers.removed', { name: texts.getName(creature) }),
        action: { label: t('common.undo'), onPress: () => addWorker(creature) },
      });
    }
  }

  function renderAvailability(species: Creature) {
    const { freeCount, catchCount } = getAvailability(species);
    return (
      <>
        <AppText variant="small" color={freeCount > 0 ? 'success' : 'textMuted'}>
          {t('catches.free', { freeCount, catchCount })}
        </AppText>
        <WorkLevels creature={species} />
      </>
    );
  }

  return (
    <Card
      title={t('bases.workers.title')}
      accessory={t('tracker.fraction', {
        done: countWorkers(workerGroups),
        total: pack.getTable('rules').maxBaseWorkerCount,
      })}
    >
      {workerGroups.length === 0 && <AppText color="textMuted">{t('bases.workers.none')}</AppText>}
      <Button icon="add" label={t('catches.add')} onPress={() => setIsPickerOpen(true)} />
      {workerGroups.map((group) => (
        <WorkerRow
          key={group.creature.id}
          group={group}
          onIncrement={() => addWorker(group.creature)}
          onDecrement={() => removeWorker(group)}
        />
      ))}
      {isPickerOpen && (
        <CaughtCreaturePickerSheet
          title={t('catches.add')}
          creatures={getAllSpecies(pack)}
          renderSubtitle={renderAvailability}
          onSelect={addWorker}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
