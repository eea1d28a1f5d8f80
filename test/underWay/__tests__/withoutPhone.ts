// Lets the app's rules and words load in Node.
import { vi } from 'vitest';

vi.mock('react-native', () => ({ Dimensions: { get: () => ({ width: 390 }) } }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));
vi.mock('../../../mobile/src/whereabouts/useWhereabouts', () => ({}));
