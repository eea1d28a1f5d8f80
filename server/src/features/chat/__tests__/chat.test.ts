import { chatApi } from '@halto/contract';
import { addSeconds } from 'date-fns';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../../../test/server/testServer';
import { users } from '../../../db/tables';
import type { Chat } from '..';

let server: TestServer;
let chat: Chat;

beforeAll(async () => {
  server = await startTestServer();
  chat = server.app.features.chat;
});
beforeEach(() => server.db.delete(users).then(() => {}));
afterAll(() => server.close());

const draft = body => ({ id: crypto.randomUUID(), body });
const write = (rider, body) => rider.call(chatApi.send, { body: { body } });
const skip = seconds => server.clock.set(addSeconds(server.clock.now(), seconds));
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

async function numbers(rider, query = {}) {
  return (await rider.call(chatApi.list, { query })).messages.map(message => message.number);
}

async function askingRider(question = 'Hello?') {
  const rider = await server.signIn();
  return { rider, id: (await write(rider, question)).conversationId };
}

test('a reply is unread until it was shown, and only its rider sees it', async () => {
  const { rider, id } = await askingRider();
  await chat.reply(id, draft('One moment.'));
  await chat.reply(id, draft('Found it.'));
  expect(await rider.call(chatApi.status)).toMatchObject({
    unread: 2,
    latestUnread: { body: 'Found it.' },
  });

  await rider.call(chatApi.markRead, { body: { number: 2 } });
  await rider.call(chatApi.markRead, { body: { number: 1 } });
  const { messages } = await rider.call(chatApi.list);
  expect(messages.map(message => message.delivered)).toEqual([true, true, false]);

  await rider.call(chatApi.markRead, { body: { number: 99 } });
  await chat.reply(id, draft('Anything else?'));
  expect(await rider.call(chatApi.status)).toMatchObject({ unread: 1 });
  expect(await numbers(await server.signIn())).toEqual([]);
});

test('a reply is awaited until half an hour after staff answered', async () => {
  const { rider, id } = await askingRider();
  const isAwaited = async () => (await rider.call(chatApi.status)).awaitingReply;

  skip(24 * 3600);
  expect(await isAwaited()).toBe(true);
  await chat.reply(id, draft('One moment.'));
  expect(await isAwaited()).toBe(true);
  skip(31 * 60);
  expect(await isAwaited()).toBe(false);
});

test('sends side by side are numbered without gaps, and one id makes one message', async () => {
  const rider = await server.signIn();
  const drafts = ['a', 'b', 'half an emoji \ud83c'].map(draft);

  await Promise.all(
    [...drafts, ...drafts, ...drafts].map(body => rider.call(chatApi.send, { body })),
  );
  expect(await numbers(rider)).toEqual([1, 2, 3]);
  expect(await rider.refusal(chatApi.send, { body: { ...drafts[0], body: 'd' } })).toMatchObject({
    code: 'id_reused',
  });
});

test('a message has 1 to 2,000 characters', async () => {
  const rider = await server.signIn();

  for (const body of [' \n', 'x'.repeat(2001), 'a\0b'])
    expect(await rider.refusal(chatApi.send, { body: { body } })).toMatchObject({ status: 400 });
  expect((await write(rider, ` ${'ü'.repeat(2000)}\n`)).body).toBe('ü'.repeat(2000));
});

test('the 21st message in a minute has to wait, but a repeated one does not', async () => {
  const rider = await server.signIn();
  const [first] = await Promise.all(range(1, 20).map(number => write(rider, `${number}`)));

  expect(await rider.refusal(chatApi.send, { body: draft('21') })).toMatchObject({ status: 429 });
  expect(await rider.call(chatApi.send, { body: first })).toEqual(first);
  skip(61);
  expect(await write(rider, '21')).toMatchObject({ number: 21 });
});

test('a long thread comes in pages, from its end', async () => {
  const { rider, id } = await askingRider();
  for (const number of range(2, 60)) await chat.reply(id, draft(`${number}`));

  expect(await numbers(rider)).toEqual(range(11, 60));
  expect(await numbers(rider, { before: 11 })).toEqual(range(1, 10));
  expect(await numbers(rider, { after: 58 })).toEqual([59, 60]);
  expect(await numbers(rider, { after: 60 })).toEqual([]);
});

test('staff see who has waited longest first, and cannot close what they have not read', async () => {
  const [early, late, answered] = [
    await askingRider(),
    await askingRider('Late'),
    await askingRider(),
  ];
  const queue = async () =>
    (await chat.listConversations(1)).conversations.map(({ excerpt }) => excerpt);
  await chat.reply(answered.id, draft('Answered'));
  await write(early.rider, 'Early, again');
  expect(await queue()).toEqual(['Early, again', 'Late', 'Answered']);

  await expect(chat.markDone(early.id, 1)).rejects.toMatchObject({ code: 'new_message' });
  await chat.markDone(late.id, 1);
  expect(await queue()).toEqual(['Early, again', 'Answered', 'Late']);
  expect(await chat.listConversations(1)).toMatchObject({ waiting: 1, hasMore: false });
});

test('another server shows the typing status, and with no staff it takes no messages', async () => {
  const { clock, database } = server;
  const other = await startTestServer({ clock, database, settings: { STAFF_EMAILS: '' } });
  onTestFinished(other.close);
  const { rider, id } = await askingRider();
  const sameRider = await other.signIn(rider.user.email);
  const isTyping = async () => (await sameRider.call(chatApi.list)).agentTyping;

  for (const end of [() => skip(7), () => chat.reply(id, draft('Hello!'))]) {
    await chat.noteTyping(id);
    expect(await isTyping()).toBe(true);
    await end();
    expect(await isTyping()).toBe(false);
  }
  expect(await sameRider.refusal(chatApi.send, { body: draft('Hi') })).toMatchObject({
    code: 'not_offered',
  });
});
