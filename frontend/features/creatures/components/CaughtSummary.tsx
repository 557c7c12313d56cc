import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { useActivePack } from '../../../context/PackContext';
import { getCategoryCompletion } from '../../progress/completion';
import { useProgressStore } from '../../progress/progressStore';

export default function CaughtSummary() {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { doneCount, totalCount } = getCategoryCompletion(pack, useProgressStore(), 'creature');

  return (
    <AppText variant="small" color="textMuted">
      {t('creatures.caughtSummary', { done: doneCount, total: totalCount })}
    </AppText>
  );
}
