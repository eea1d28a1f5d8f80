import { getUnixTime } from 'date-fns/getUnixTime';
import bindings, { type transit_realtime as Wire } from 'gtfs-realtime-bindings';
import type { Call } from '../../demo-region/network/courses';
import type { Incident, NOTICES } from './incidents';
import { timeInto, type Run } from './runs';

const { Alert, FeedMessage, TripDescriptor, TripUpdate } = bindings.transit_realtime;
const { CANCELED } = TripDescriptor.ScheduleRelationship;
const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

function stopUpdate(run: Run, call: Call, incident: Incident): Wire.TripUpdate.IStopTimeUpdate {
  const { delayMinutes, newPlatform, skippedStop } = incident;
  const { stop } = call.platform;
  if (stop.id === skippedStop)
    return { stopSequence: call.sequence, scheduleRelationship: SKIPPED };

  return {
    stopSequence: call.sequence,
    arrival: { time: getUnixTime(timeInto(run, call.arrival + delayMinutes)) },
    departure: { time: getUnixTime(timeInto(run, call.departure + delayMinutes)) },
    ...(stop.id === newPlatform?.stop
      ? { stopTimeProperties: { assignedStopId: `${stop.id}:${newPlatform.code}` } }
      : { stopId: call.platform.id }),
  };
}

export function tripUpdateEntity(run: Run, incident: Incident): Wire.IFeedEntity {
  const { id, course } = run.trip;
  const trip = { tripId: id, startDate: run.date };

  return {
    id: `${id}@${run.date}`,
    tripUpdate: incident.cancelled
      ? { trip: { ...trip, scheduleRelationship: CANCELED } }
      : { trip, stopTimeUpdate: course.calls.map(call => stopUpdate(run, call, incident)) },
  };
}

function translated(texts: Record<string, string>): Wire.ITranslatedString {
  return { translation: Object.entries(texts).map(([language, text]) => ({ text, language })) };
}

export function alertEntity({
  id,
  title,
  text,
  about,
  severity,
  url,
}: (typeof NOTICES)[number]): Wire.IFeedEntity {
  return {
    id,
    alert: {
      informedEntity: [about],
      severityLevel: Alert.SeverityLevel[severity],
      url: url && { translation: [{ text: url }] },
      headerText: translated(title),
      descriptionText: translated(text),
    },
  };
}

export function feedResponse(entity: Wire.IFeedEntity[], now: Date): Response {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: getUnixTime(now) };
  const bytes = new Uint8Array(FeedMessage.encode({ header, entity }).finish());

  return new Response(bytes, { headers: { 'content-type': 'application/x-protobuf' } });
}
