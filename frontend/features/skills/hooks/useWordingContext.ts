import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePack } from '../../../context/PackContext';
import type { WordingContext } from '../effectText';

export function useWordingContext(): WordingContext {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();

  return useMemo(() => ({ t, pack, texts }), [t, pack, texts]);
}
