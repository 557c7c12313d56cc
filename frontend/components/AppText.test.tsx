import { screen } from '@testing-library/react-native';

import { useSettingsStore } from '../features/settings/settingsStore';
import { renderApp } from '../test/renderApp';

it.each([
  ['de', { fontFamily: 'Nunito_800ExtraBold', fontWeight: 'normal' }],
  ['ja', { fontFamily: undefined, fontWeight: 'bold' }],
] as const)('sets a heading in %s with %j', async (language, expectedStyle) => {
  useSettingsStore.setState({ language });

  await renderApp('about');

  expect(screen.getByRole('heading', { name: 'Hatchlore' })).toHaveStyle(expectedStyle);
});
