import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so whatever a rider wrote stays text. */
  text: string;
}

export interface Mailer {
  /** Waits long unless a rider does too, since a mail that is given up on may still arrive. */
  send(mail: Mail, options?: { riderWaits: boolean }): Promise<void>;
}

// RFC 3463 and 7505: no such mailbox or domain, bad syntax, moved, no mail taken, or disabled.
const BAD_ADDRESS_STATUS = /^5\d\d[ -]5\.(1\.([1236]|10)|2\.1)\b/;
const BAD_ADDRESS_WORDS =
  /(unknown|no such|invalid|bad|malformed|unroute?able) (user|mailbox|recipient|address)|(user|mailbox|recipient|address) (unknown|not found|does not exist)/i;
const OUR_FAULT_WORDS = /^5\d\d[ -]5\.7\.|relay|sender|authenticat/i;

/** A 550 alone proves nothing: it is also how a relay says that it does not accept us. */
function blamesAddress(reply: string): boolean {
  const words = reply.replace(/\S*@\S*/g, '');
  return (
    BAD_ADDRESS_STATUS.test(reply) ||
    (reply.startsWith('5') && BAD_ADDRESS_WORDS.test(words) && !OUR_FAULT_WORDS.test(words))
  );
}

/** Leaves out the mail server's own words, which often quote the address. */
export class MailError extends Error {
  /** The server will never take this mail, so trying again is no use. */
  readonly addressRefused: boolean;

  constructor({ code, command, response = '', responseCode = 0 }: SmtpFailure) {
    super(`The mail was not sent (${code} at ${command}, reply ${responseCode}).`);
    this.addressRefused = command === 'RCPT TO' && blamesAddress(response);
  }
}

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** The app gives up after 15 s. */
const RIDER_WAITS_MS = 12_000;
const CONNECT_STEP_MS = 20_000;
/** A relay may scan a mail before it acknowledges it. A job has 5 minutes in all. */
const REPLY_MS = 180_000;

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECT_STEP_MS,
    connectionTimeout: CONNECT_STEP_MS,
    greetingTimeout: CONNECT_STEP_MS,
    socketTimeout: REPLY_MS,
  });

  return {
    async send({ to, subject, text }, options) {
      const sending = transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((failure: SmtpFailure) => {
          throw new MailError(failure);
        });

      await pTimeout(sending, {
        milliseconds: options?.riderWaits ? RIDER_WAITS_MS : Infinity,
        message: 'The mail server did not answer in time.',
      });
    },
  };
}
