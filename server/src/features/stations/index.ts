import type { Feature, Services } from '../../feature';

export type Stations = Feature & {
  refresh(): Promise<void>;
  carStations(): { id: string; name: string; lat: number; lon: number }[];
};

export function createStations(parts: Services): Stations {
  void parts;
  return { refresh: async () => {}, carStations: () => [] };
}
