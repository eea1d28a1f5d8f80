import type { ReactElement } from 'react';
import { Section } from '../parts';
import { useControl } from '../useControl';

interface Inbox {
  messages: { id: string; to: string; subject: string; text: string }[];
}

export function InboxSection(): ReactElement {
  const messages = useControl<Inbox>('/inbox', 1000)?.messages ?? [];

  return (
    <Section title="Mail inbox">
      {messages.length === 0 ? (
        <small>Sign in with any address. Its code arrives here.</small>
      ) : (
        <ul>
          {messages.map(({ id, to, subject, text }, index) => (
            <li key={id}>
              <details open={index === 0}>
                <summary>{subject}</summary>
                <small>To {to}</small>
                <p>{text}</p>
              </details>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
