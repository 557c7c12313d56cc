import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as themeContext from '../../../context/ThemeContext';
import { renderMap } from '../../../test/renderMap';
import { DEFAULT_MAP_VIEW } from '../mapView';
import { replaceMapView } from '../mapViewStore';

// The camera starts at (4000, 4000) with 4 map units per point.
beforeEach(async () => {
  const targetBounds = { minX: 4000, maxX: 4000, minY: 4200, maxY: 4200 };
  replaceMapView({ ...DEFAULT_MAP_VIEW, targetBounds });
  jest.useFakeTimers();
  await renderMap();
  await finishAnimations();
});

afterEach(() => {
  jest.useRealTimers();
});

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function performGesture(testId: string, events: object[]) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await finishAnimations();
}

function expectCamera(x: number, y: number, unitsPerPoint: number) {
  expect(screen.getByTestId('map-terrain', { includeHiddenElements: true })).toHaveAnimatedStyle({
    transform: [{ scale: 1 / unitsPerPoint }, { translateX: -x }, { translateY: -y }],
  });
}

it('follows a pan', async () => {
  await performGesture('map-pan', [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: 50, translationY: -100 },
    { state: State.END },
  ]);

  expectCamera(3800, 4400, 4);
});

it('keeps moving after a fast pan', async () => {
  await performGesture('map-pan', [{ translationX: 0 }, { state: State.END, velocityX: 1000 }]);

  expectCamera(3280, 4000, 4);
});

it('zooms about the fingers of a pinch', async () => {
  await performGesture('map-pinch', [
    { scale: 1 },
    { scale: 1 },
    { scale: 2, focalX: 300, focalY: 200 },
    { state: State.END },
  ]);

  expectCamera(4200, 3600, 2);
});

it('zooms about a double tap', async () => {
  await performGesture('map-double-tap', [{ state: State.ACTIVE, x: 100, y: 400 }]);

  expectCamera(3800, 4000, 2);
});

it('zooms about the middle of the uncovered area with a zoom button', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  await finishAnimations();

  expectCamera(4000, 3800, 8);
});

it('renders only after the finger lifts', async () => {
  // fireGestureHandler always ends its gesture, so this test emits the native events itself.
  const { handlerTag } = getByGestureTestId('map-pan');
  const event = {
    handlerTag,
    state: State.ACTIVE,
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  // Every component that draws something reads the theme when it renders.
  const renderSpy = jest.spyOn(themeContext, 'useTheme');

  DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: State.BEGAN });
  DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, translationX: 300 });
  await finishAnimations();

  expectCamera(2800, 4000, 4);
  expect(renderSpy).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('onGestureHandlerStateChange', {
    ...event,
    oldState: State.ACTIVE,
    state: State.END,
  });
  await finishAnimations();

  expect(renderSpy).toHaveBeenCalled();
});
