import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetStores } from './resettableZustand';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('zustand', () => jest.requireActual('./resettableZustand'));

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
