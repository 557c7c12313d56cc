import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../constants/languages';
import { getTypeface } from '../constants/typefaces';
import { PackContext } from '../context/PackContext';
import { TypefaceContext } from '../context/TypefaceContext';
import { createGameTexts } from '../data/gameTexts';
import type { PackSource } from '../data/packSource';
import { createI18n } from '../locales/i18n';

type Props = {
  pack: PackSource;
  language: Language;
  children: ReactNode;
};

/** Provides the game data, the interface text and the typeface for one language. */
export default function ContentProviders({ pack, language, children }: Props) {
  const i18n = useMemo(() => createI18n(language), [language]);
  const activePack = useMemo(
    () => ({ pack, texts: createGameTexts(pack, language) }),
    [pack, language],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <TypefaceContext value={getTypeface(language)}>
        <PackContext value={activePack}>{children}</PackContext>
      </TypefaceContext>
    </I18nextProvider>
  );
}
