import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Clock } from '@halto/server';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

const MESSAGES_KEPT = 200;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(clock: Clock): Promise<Inbox> {
  const messages: InboxMessage[] = [];

  async function keep(stream: Readable, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const receivedAt = clock.now().toISOString();
    messages.unshift({ id: crypto.randomUUID(), to, subject, text: text.trim(), receivedAt });
    messages.splice(MESSAGES_KEPT);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done): void {
      keep(stream, envelope.rcptTo.map(({ address }) => address).join(', ')).then(
        () => done(),
        done,
      );
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
