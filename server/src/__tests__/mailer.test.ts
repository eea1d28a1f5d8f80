import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../../../dev/server/inbox';
import { systemClock } from '../clock';
import { createMailer, MailError } from '../mail/mailer';

test.each([
  ['550 5.1.1 User unknown', true],
  ['553 No such mailbox', true],
  ['501 5.1.3 Bad recipient address syntax', true],
  ['550 5.1.1 <a@example.org>: User unknown in relay recipient table', true],
  ['550 <relay@example.org>... User unknown', true],
  ['550 Unrouteable address', true],
  ['550 relay not permitted', false],
  ['550 Administrative prohibition', false],
  ["553 sorry, that domain isn't in my list of allowed rcpthosts", false],
  ['553 5.1.8 <halto@example.org>: Sender address rejected: Domain not found', false],
  ['550-Unrouteable address\n550 Sender verify failed', false],
  ['552 5.2.2 Mailbox full', false],
  ['554 5.7.1 Relay access denied', false],
  ['530 Authentication required', false],
  ['450 4.2.0 Greylisted', false],
])('"%s" is the fault of the address: %s', (response, addressRefused) => {
  const failure = { command: 'RCPT TO', response, responseCode: parseInt(response) };

  expect(new MailError(failure)).toMatchObject({ addressRefused });
});

test('a mail counts as sent when the relay takes 7 s to acknowledge it', async () => {
  const inbox = await startInbox(systemClock);
  const relay = createServer(halto => {
    const smtp = halto.pipe(connect(Number(new URL(inbox.smtpUrl).port), '127.0.0.1'));
    smtp.on('data', reply => setTimeout(() => halto.write(reply), inbox.messages.length * 7000));
  }).listen(0, '127.0.0.1');
  onTestFinished(inbox.close);
  onTestFinished(() => void relay.close());
  await once(relay, 'listening');

  const mailer = createMailer(`smtp://127.0.0.1:${relay.address().port}`, 'halto@example.org');

  await expect(
    mailer.send({ to: 'rider@example.org', subject: 'Booked', text: '' }),
  ).resolves.toBeUndefined();
  expect(inbox.messages).toHaveLength(1);
});
