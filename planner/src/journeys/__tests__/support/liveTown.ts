/** The runs of a random town as its live feed leaves them: with their times, and what is lost. */
export function expectedRuns({ runs, closures }) {
  const expected = [];

  for (const run of runs) {
    const before = expected.find(other => other.next === run.id);
    expected.push(withClosures(withDelay(run, before), run, closures));
  }
  return expected;
}

function withDelay(run, before) {
  const moved = (move: (time: number) => number, isTimed: boolean) => ({
    ...run,
    passesOnDelay: isTimed && run.skips !== run.calls.length - 1,
    calls: run.calls.map(call => ({
      ...call,
      arrival: move(call.arrival),
      departure: move(call.departure),
    })),
  });
  if (run.isCancelled) return moved(time => time, false);

  const start = run.calls[0].departure;
  const ready = before?.passesOnDelay && run.skips !== 0 ? before.calls.at(-1).arrival : -Infinity;
  if (run.delay === null) return moved(time => time + Math.max(0, ready - start), ready > start);

  const isSameVehicle = ready - (start + run.delay) <= 60;
  return moved(time => Math.max(time + run.delay, isSameVehicle ? ready : -Infinity), true);
}

function withClosures(run, planned, closures) {
  const start = planned.calls[0].departure;
  const own = closures.filter(
    ({ line, trip }) => ['', run.line].includes(line) && ['', run.id].includes(trip),
  );

  const calls = run.calls.map((call, position) => {
    const isCutOff = own.some(
      ({ stop, from, until }) =>
        !stop && until > start && (from <= start || from < planned.calls[position].arrival),
    );
    const isClosed = own.some(
      ({ stop, from, until }) =>
        stop === call.stop && from <= call.departure && call.arrival < until,
    );
    return { ...call, isCutOff, isLost: isCutOff || isClosed || run.skips === position };
  });
  return { ...run, calls, isCancelled: run.isCancelled || calls[0].isCutOff };
}
