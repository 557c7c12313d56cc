import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import { THEME_PREFERENCES, useSettingsStore } from '../settingsStore';

export default function ThemeCard() {
  const { t } = useTranslation();
  const selectedPreference = useSettingsStore((settings) => settings.theme);

  return (
    <Card title={t('settings.theme.title')}>
      <SegmentedControl
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        selectedValue={selectedPreference}
        onChange={(theme) => useSettingsStore.setState({ theme })}
      />
    </Card>
  );
}
