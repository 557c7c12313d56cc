import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Launches the app on the Map tab with a viewport of 400 by 800 points. Jest computes no layout. */
export async function renderMap(queryString = '') {
  const app = await renderApp(`map${queryString}`);
  await fireEventAsync(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 800 } },
  });
  return app;
}
