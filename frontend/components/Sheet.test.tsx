import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../test/renderApp';
import { requestConfirmation } from './overlay/overlayStore';

async function openSortSheet() {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Sort by' }));
  return screen.getByRole('heading', { name: 'Sort by' });
}

it('closes on the Android back button', async () => {
  const sheetTitle = await openSortSheet();

  fireEvent(sheetTitle, 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Sort by' })).not.toBeOnTheScreen();
});

it('stays open when the back button cancels a dialog above it', async () => {
  const sheetTitle = await openSortSheet();
  const handleAnswer = jest.fn();
  act(() => {
    requestConfirmation({ title: 'Delete?', message: 'It is gone.', confirmLabel: 'Delete' }).then(
      handleAnswer,
    );
  });

  await act(async () => fireEvent(sheetTitle, 'requestClose'));

  expect(handleAnswer).toHaveBeenCalledWith(false);
  expect(sheetTitle).toBeOnTheScreen();
});

it.each(['creatures/Anubis', 'about'])('closes when the link %s opens a screen', async (path) => {
  const sheetTitle = await openSortSheet();
  const handleLink = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

  await act(async () => handleLink?.({ url: `hatchlore://${path}` }));

  expect(sheetTitle).not.toBeOnTheScreen();
});
