import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import App from '../app/App';
import type { Services } from '../services/services';
import { createFakeServices } from './fakeServices';

/** Launches the whole app on a deep link path, such as `creatures/Anubis`, with fake services. */
export async function renderApp(path = '', serviceOverrides?: Partial<Services>) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`hatchlore://${path}`);
  const services = createFakeServices(serviceOverrides);

  await renderAsync(<App services={services} />);
  await screen.findAllByText(/./);

  return { user: userEvent.setup(), services };
}
