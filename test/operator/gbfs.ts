import { Hono } from 'hono';
import { COMPANY } from './company';
import { FUEL_NAMES, type CarModel, type FleetCar, type Site } from './fleet';
import { inGerman } from './german';
import type { Ledger } from './Ledger';

const TTL_SECONDS = 15;

function localized(text: string): object[] {
  return [
    { text, language: 'en' },
    { text: inGerman(text), language: 'de' },
  ];
}

function systemInformation({ fleet }: Ledger): object {
  return {
    system_id: COMPANY.id,
    languages: ['en', 'de'],
    name: localized(COMPANY.name),
    opening_hours: '24/7',
    feed_contact_email: 'feeds@lindauto.example',
    timezone: fleet.timeZone,
  };
}

function stationInformation({ id, name, address, position }: Site): object {
  const web = `${COMPANY.website}/stations/${id}`;
  return { station_id: id, name: localized(name), address, ...position, rental_uris: { web } };
}

function stationStatus(ledger: Ledger, site: Site): object {
  const now = ledger.now();
  const parked = ledger.fleet.cars.filter(
    car => car.site === site && ledger.isFree(car, { from: now, until: now + 1 }),
  );

  return {
    station_id: site.id,
    num_vehicles_available: parked.length,
    is_installed: true,
    is_renting: true,
    is_returning: true,
    last_reported: new Date(now),
  };
}

function vehicleType(model: CarModel): object {
  return {
    vehicle_type_id: model.id,
    form_factor: 'car',
    propulsion_type: FUEL_NAMES[model.fuel].gbfs,
    name: localized(model.carClass),
    make: localized(model.make),
    model: localized(model.model),
    rider_capacity: model.seats,
    max_range_meters: model.rangeKm * 1000,
    vehicle_accessories: [model.gearbox],
    return_constraint: 'roundtrip_station',
  };
}

function vehicleAvailability(ledger: Ledger, car: FleetCar): object {
  return {
    vehicle_id: car.id,
    vehicle_type_id: car.model.id,
    station_id: car.site.id,
    availabilities: ledger.freeSpans(car).map(({ from, until }) => ({
      from: new Date(from),
      until: until === Infinity ? undefined : new Date(until),
    })),
  };
}

/** GBFS 3.0, and beside it the vehicle_availability of 3.1, which a 3.0 index cannot list. */
export function gbfsRoutes(ledger: Ledger, baseUrl: string): Hono {
  const { cars } = ledger.fleet;
  const sites = [...new Set(cars.map(car => car.site))];
  const models = [...new Set(cars.map(car => car.model))];

  const listed: Record<string, () => object> = {
    system_information: () => systemInformation(ledger),
    station_information: () => ({ stations: sites.map(stationInformation) }),
    station_status: () => ({ stations: sites.map(site => stationStatus(ledger, site)) }),
    vehicle_types: () => ({ vehicle_types: models.map(vehicleType) }),
  };

  const routes = new Hono();
  function serve(name: string, data: () => object, version = '3.0'): void {
    routes.get(`/${name}.json`, context =>
      context.json({
        data: data(),
        last_updated: new Date(ledger.now()),
        ttl: TTL_SECONDS,
        version,
      }),
    );
  }

  for (const [name, data] of Object.entries(listed)) serve(name, data);
  serve('gbfs', () => ({
    feeds: Object.keys(listed).map(name => ({ name, url: `${baseUrl}/${name}.json` })),
  }));
  serve(
    'vehicle_availability',
    () => ({ vehicles: cars.map(car => vehicleAvailability(ledger, car)) }),
    '3.1-RC3',
  );
  return routes;
}
