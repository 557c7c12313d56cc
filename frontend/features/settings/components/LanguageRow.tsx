import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import OptionRow from '../../../components/OptionRow';
import Sheet from '../../../components/Sheet';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import { useActivePack } from '../../../context/PackContext';
import { LANGUAGE_PREFERENCES, type LanguagePreference, useSettingsStore } from '../settingsStore';

export default function LanguageRow() {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const selectedPreference = useSettingsStore((settings) => settings.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(language: LanguagePreference) {
    useSettingsStore.setState({ language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        variant="card"
        leading={<IconWell icon="language" tone="Water" />}
        title={t('settings.language.title')}
        subtitle={LANGUAGE_NAMES[texts.language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsSheetOpen(false)}>
          {LANGUAGE_PREFERENCES.map((preference) => (
            <OptionRow
              key={preference}
              role="radio"
              label={
                preference === 'system' ? t('settings.language.device') : LANGUAGE_NAMES[preference]
              }
              isSelected={preference === selectedPreference}
              onPress={() => selectLanguage(preference)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
