import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { resetStores } from './resettableZustand';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
// Only the sheet uses gestures, and the library would load all of Reanimated for each test file.
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('zustand', () => jest.requireActual('./resettableZustand'));

// With a cold cache, Babel compiles a screen's modules while a test waits for it.
configure({ asyncUtilTimeout: 15_000 });

// React records a stack for each element, and Jest's depth of 100 makes that slow.
Error.stackTraceLimit = 10;
// The preset makes this a mock, which would record each of React's calls.
performance.now = Date.now;

// The library's own clean-up waits a turn first, in which an answer could reach the app unwatched.
afterEach(cleanupAsync);

beforeEach(async () => {
  await resetStores();
  await AsyncStorage.clear();
});
