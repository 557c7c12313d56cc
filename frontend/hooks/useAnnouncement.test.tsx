import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { reportFailedWrite } from '../storage/storageStatus';
import { renderApp } from '../test/renderApp';

it('announces the error of a form field', async () => {
  const { user } = await renderApp('account');

  await user.press(screen.getByRole('button', { name: /code/i }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('email address'),
  );
});

it('announces an error notice', async () => {
  reportFailedWrite('hatchlore.note');

  await renderApp('about');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your latest change wasn’t saved',
  );
});
