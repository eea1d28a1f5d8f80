import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so whatever a rider wrote stays text. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Bad syntax, or no such mailbox. Status 5.7.x is policy, as when the relay does not accept us.
const BAD_ADDRESS_REPLY = /^(501|55\d)(?![ -]5\.7\.)/;

/** Leaves out the mail server's own words, which often quote the address. */
export class MailError extends Error {
  /** The server will never take this mail, so trying again is no use. */
  readonly addressRefused: boolean;

  constructor({ code, command, response = '', responseCode = 0 }: SmtpFailure) {
    super(`The mail was not sent (${code} at ${command}, reply ${responseCode}).`);
    this.addressRefused = command === 'RCPT TO' && BAD_ADDRESS_REPLY.test(response);
  }
}

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// A rider waits for the sign-in mail to go, and the app gives up after 15 s.
const STEP_TIMEOUT_MS = 6000;

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((failure: SmtpFailure) => {
          throw new MailError(failure);
        });
    },
  };
}
