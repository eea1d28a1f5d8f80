import { chatApi } from '@halto/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { renderApp, tap } from '../../../../../test/app';
import { chatMessage } from '../../../../../test/fixtures/chat';
import { signOutWarnings } from '../../../store';
import { joinMessages } from '../utils/thread';

const createPush = () => ({
  requestPermission: jest.fn(async () => true),
  register: jest.fn(async () => {}),
  show: jest.fn(async () => {}),
});

async function openChat(options = {}) {
  const app = await renderApp({ signedIn: true, ...options });
  await app.open('Chat');
  const { chat } = app.api.controls;
  // A message counts once for each id, however often it arrives.
  const received = () => [...new Map(chat.messages.map(({ id, body }) => [id, body])).values()];
  return { ...app, chat, received };
}

const type = text => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function write(text) {
  type(text);
  await tap('Send');
}

const delivered = text => screen.findByLabelText(new RegExp(`^You: ${text} .*Delivered`));

test('only the first message asks for and registers push', async () => {
  const push = createPush();
  await openChat({ device: { push } });
  await screen.findByText('How can we help?');
  expect(push.requestPermission).not.toHaveBeenCalled();

  await write('Hello');
  await write('Anyone there');
  await delivered('Anyone there');
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
  expect(push.register).toHaveBeenCalledTimes(1);
});

test('a draft and unsent messages outlast a restart, and go in order once online', async () => {
  const { phone, restart, open, received } = await openChat({ phone: { online: false } });
  await write('First');
  await write('Second');
  type('Half a thou');

  await restart();
  await open('Chat');
  expect(await screen.findAllByText('Not sent. No connection.')).toHaveLength(2);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
  expect(signOutWarnings()).toEqual([expect.stringContaining('chat message')]);

  await phone.setOnline(true);
  await delivered('Second');
  expect(received()).toEqual(['First', 'Second']);
});

test('a message that fails in a short outage goes by itself', async () => {
  const { api, received } = await openChat();
  api.reachable = false;
  await write('Hello');
  await screen.findByText('Not sent. No connection.');

  api.reachable = true;

  await delivered('Hello');
  expect(received()).toEqual(['Hello']);
});

test('a refused message shows why, is sent again with its id, and can be discarded', async () => {
  const { api } = await openChat();
  api.on(chatApi.send, () => {
    throw new Refusal(429, 'too_many_messages', 'Too many messages.');
  });
  await write('Hello');
  await tap('Send again');
  await screen.findByText('Not sent. Too many messages.');

  const [first, second] = api.requests(chatApi.send);
  expect(second).toEqual(first);

  await tap('Discard');
  await tap('Yes, discard it');
  await screen.findByText('How can we help?');
});

test('a message whose answer was lost turns out delivered, and shows once', async () => {
  const { api, chat } = await openChat();
  api.on(chatApi.send, ({ body }) => {
    chat.add('user', body.body, body.id);
    throw new Refusal(504, 'timeout', 'No answer.');
  });

  await write('Hello');
  await delivered('Hello');
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(signOutWarnings()).toEqual([]);
});

test('a text that is too long stays in the field', async () => {
  await openChat();
  await screen.findByText('How can we help?');

  type('x'.repeat(2001));
  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  type('x'.repeat(2000));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a reply seen elsewhere is announced once, and one in the open chat never', async () => {
  const push = createPush();
  const { api, phone, open, restart } = await renderApp({
    signedIn: true,
    device: { push },
    prepare: ({ controls }) => controls.chat.add('agent', 'We have it.'),
  });
  await screen.findByLabelText('1 unread message');
  await restart();
  await screen.findByLabelText('1 unread message');

  await open('Chat');
  await screen.findByText('We have it.');
  api.controls.chat.add('agent', 'Come any time.');
  await phone.bringToFront();
  await screen.findByText('Come any time.');
  await tap('Back');

  await waitFor(() => expect(screen.queryByLabelText(/unread/)).not.toBeOnTheScreen());
  expect(push.show.mock.calls).toEqual([[{ title: 'Halto service', body: 'We have it.' }]]);
});

test('with no staff, the chat says that it is not offered', async () => {
  await openChat({ prepare: api => (api.controls.region.offered.chat = false) });

  await screen.findByText('Chat is not offered');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('pages join up, and what lies before a hole is dropped so that it loads again', () => {
  const page = (...numbers) => numbers.map(number => chatMessage(number, 'user', 'Hello'));

  expect(joinMessages(page(3, 4), page(1, 2, 3))).toEqual(page(1, 2, 3, 4));
  expect(joinMessages(page(1, 2), page(5, 6))).toEqual(page(5, 6));
});
