import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { showToast } from '../../../components/overlay/overlayStore';
import { setDone } from '../../progress/progressStore';
import { useRemainingTechnologies } from '../hooks/useRemainingTechnologies';
import { usePlayerLevel } from '../playerLevelStore';

export default function UnlockAllButton() {
  const { t } = useTranslation();
  const playerLevel = usePlayerLevel();
  const remainingTechIds = useRemainingTechnologies().map(({ id }) => id);

  function unlockRemainingTechnologies() {
    setDone('tech', remainingTechIds, true);
    showToast({
      message: t('technology.unlocked', { count: remainingTechIds.length }),
      action: { label: t('common.undo'), onPress: () => setDone('tech', remainingTechIds, false) },
    });
  }

  return (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t('technology.unlockAll', { level: playerLevel })}
      isDisabled={remainingTechIds.length === 0}
      onPress={unlockRemainingTechnologies}
    />
  );
}
