import { regionApi, type Health, type Region } from '@halto/contract';
import type { Services } from '../../feature';
import type { Api } from '../../http/api';

export { readGauges } from './gauges';
export { checkHealth } from './health';
export { RegionFiles } from './RegionFiles';

interface RegionDeps extends Services {
  onSale: Region['onSale'];
  health(): Promise<Health>;
}

function describeRegion({ region, clock, settings, onSale }: RegionDeps): Region {
  const hasStaff = settings.staffEmails.length > 0;

  return {
    name: region.name,
    timeZone: region.timeZone,
    centre: region.centre,
    now: clock.now().toISOString(),
    timetable: { firstDay: region.firstDay, lastDay: region.lastDay },
    credits: region.credits,
    links: region.config.links,
    onSale,
    offered: { chat: hasStaff, taxiBusBooking: hasStaff },
  };
}

export function serveRegion(api: Api, deps: RegionDeps): void {
  api.serve(regionApi.read, () => describeRegion(deps));
  api.serve(regionApi.health, deps.health);
}
