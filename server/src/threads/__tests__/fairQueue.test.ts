import { expect, test } from 'vitest';
import { FairQueue, FIRST_TURN_MS } from '../FairQueue';

const search = (client, interruptions = 0) => ({ client, interruptions });
const turn = (client, startedAt, interruptions = 0) => ({
  search: search(client, interruptions),
  startedAt,
});

function queueOf(...searches) {
  const queue = new FairQueue();
  searches.forEach(one => queue.waiting.add(one));
  return queue;
}

test('the client that has used the threads least goes first, and use is soon forgotten', () => {
  const queue = queueOf(search('greedy'), search('rider'));
  queue.charge(turn('greedy', 0), 900);
  queue.charge(turn('rider', 880), 900);

  expect(queue.next([], 1, 900).client).toBe('rider');
  expect(queue.next([], 1, 60_000).client).toBe('greedy');
});

test('an address may fill every thread, but not with searches that have proved long', () => {
  const [long, fresh] = [search('carrier', 1), search('carrier')];

  expect(queueOf(long, fresh).next([turn('carrier', 0), turn('carrier', 0)], 1, 10)).toBe(long);
  expect(queueOf(long, fresh).next([turn('carrier', 0, 1)], 1, 10)).toBe(fresh);
});

test('a new search ends the youngest overdue turn of the greediest client', () => {
  const turns = [turn('greedy', 0), turn('greedy', 500), turn('other', 900), turn('greedy', 990)];

  expect(queueOf(search('rider')).toInterrupt(turns, 1000)).toBe(turns[1]);
});

test('a client whose turns were long of late leaves one thread free, unless there is only one', () => {
  const next = search('greedy');
  const queue = queueOf(next);
  queue.charge(turn('greedy', 0), 400);

  expect(queue.next([turn('greedy', 390)], 1, 400)).toBeUndefined();
  expect(queue.next([turn('greedy', 390)], 2, 400)).toBe(next);
  expect(queue.next([], 1, 400)).toBe(next);
  expect(queue.next([turn('greedy', 60_000)], 1, 60_000)).toBe(next);
});

test("a greedy client cannot end a rider's turn", () => {
  const turns = [turn('rider', 900), turn('greedy', 700, 3)];

  expect(queueOf(search('greedy')).toInterrupt(turns, 1000)).toBeUndefined();
});

test('each interruption doubles the next turn, and long searches do not interrupt each other', () => {
  const turns = [turn('one', 0, 2)];

  expect(queueOf(search('other')).toInterrupt(turns, FIRST_TURN_MS * 4 - 1)).toBeUndefined();
  expect(queueOf(search('other')).toInterrupt(turns, FIRST_TURN_MS * 4)).toBe(turns[0]);
  expect(queueOf(search('other', 1)).toInterrupt(turns, 9000)).toBeUndefined();
});

test('where searches usually take 60 ms, a turn lasts about three times that', () => {
  const queue = queueOf(search('other'));
  for (let count = 0; count < 200; count++) queue.noteFinished(count % 10 ? 60 : 5000);

  expect(queue.toInterrupt([turn('one', 0)], 170)).toBeUndefined();
  expect(queue.toInterrupt([turn('one', 0)], 190)).toBeDefined();
});
