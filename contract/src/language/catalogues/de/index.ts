import { de as deDE } from 'date-fns/locale/de';
import { z } from 'zod';
import account from './account.json' with { type: 'json' };
import carBooking from './carBooking.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import checkIn from './checkIn.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import companion from './companion.json' with { type: 'json' };
import deletion from './deletion.json' with { type: 'json' };
import departures from './departures.json' with { type: 'json' };
import favourites from './favourites.json' with { type: 'json' };
import formats from './formats.json' with { type: 'json' };
import journey from './journey.json' with { type: 'json' };
import map from './map.json' with { type: 'json' };
import payments from './payments.json' with { type: 'json' };
import phone from './phone.json' with { type: 'json' };
import plan from './plan.json' with { type: 'json' };
import planning from './planning.json' with { type: 'json' };
import preferences from './preferences.json' with { type: 'json' };
import refusal from './refusal.json' with { type: 'json' };
import sharing from './sharing.json' with { type: 'json' };
import subscription from './subscription.json' with { type: 'json' };
import taxiBus from './taxiBus.json' with { type: 'json' };
import tickets from './tickets.json' with { type: 'json' };

export const de = {
  locale: 'de-DE',
  dates: deDE,
  inputErrors: z.locales.de().localeError,
  texts: {
    account,
    carBooking,
    chat,
    checkIn,
    common,
    companion,
    deletion,
    departures,
    favourites,
    formats,
    journey,
    map,
    payments,
    phone,
    plan,
    planning,
    preferences,
    refusal,
    sharing,
    subscription,
    taxiBus,
    tickets,
  },
};
