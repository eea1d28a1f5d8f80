import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { resetStores } from './resettableZustand';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('zustand', () => jest.requireActual('./resettableZustand'));

// With a cold cache, Babel compiles a screen's modules while a test waits for it.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
