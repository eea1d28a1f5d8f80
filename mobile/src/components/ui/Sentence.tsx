import { t, type TextKey } from '@halto/contract';
import { Fragment, type ReactNode } from 'react';

const MARK = '\u001F';

interface SentenceProps {
  text: TextKey;
  /** By placeholder. */
  parts: Record<string, ReactNode>;
}

/** Inside a `Text`: a whole text whose parts have looks of their own, in the language's order. */
export function Sentence({ text, parts }: SentenceProps): ReactNode {
  const marks = Object.keys(parts).map(name => [name, MARK + name + MARK]);

  return t(text, Object.fromEntries(marks))
    .split(MARK)
    .map((piece, index) => <Fragment key={index}>{index % 2 ? parts[piece] : piece}</Fragment>);
}
