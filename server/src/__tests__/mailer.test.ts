import { expect, test } from 'vitest';
import { MailError } from '../mail/mailer';

test.each([
  ['550 5.1.1 User unknown', true],
  ['553 No such mailbox', true],
  ['501 5.1.3 Bad recipient address syntax', true],
  ['554 5.7.1 Relay access denied', false],
  ['530 Authentication required', false],
  ['450 4.2.0 Greylisted', false],
])('"%s" is the fault of the address: %s', (response, addressRefused) => {
  const failure = { command: 'RCPT TO', response, responseCode: parseInt(response) };

  expect(new MailError(failure)).toMatchObject({ addressRefused });
});
