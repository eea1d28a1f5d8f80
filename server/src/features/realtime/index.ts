import type { Feature, Services } from '../../feature';

export type Realtime = Feature & { refresh(): Promise<void> };

export function createRealtime(parts: Services): Realtime {
  void parts;
  return { refresh: async () => {} };
}
