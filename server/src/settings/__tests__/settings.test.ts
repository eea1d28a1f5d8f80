import { expect, test } from 'vitest';
import { readSettings } from '..';

const complete = {
  DATABASE_URL: 'postgres://localhost/halto',
  REGION_DIR: 'region',
  PUBLIC_URL: 'https://halto.example.org/',
  SECRET_KEY: 'ab'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Halto <halto@example.org>',
};

function problemsOf(environment: Record<string, string>): string[] {
  try {
    readSettings(environment);
    return [];
  } catch (error) {
    return (error as Error).message.split('\n');
  }
}

test('every missing setting is named at once, in a sentence each', () => {
  expect(problemsOf({}).map(line => line.split(' is not set: it must')[0])).toEqual(
    Object.keys(complete),
  );
});

test('the defaults are safe', () => {
  expect(readSettings(complete)).toMatchObject({
    publicUrl: 'https://halto.example.org',
    host: '127.0.0.1',
    trustedProxies: [],
    staffEmails: [],
    carshare: null,
  });
});

test('padding, blanks and capitals change nothing', () => {
  const settings = readSettings({
    ...complete,
    PORT: ' ',
    SECRET_KEY: ` ${complete.SECRET_KEY}\r`,
    STAFF_EMAILS: 'A@Example.org, b@example.org;',
  });

  expect(settings).toMatchObject({
    port: 4000,
    secretKey: complete.SECRET_KEY,
    staffEmails: ['a@example.org', 'b@example.org'],
  });
});

test.each([
  ['PUBLIC_URL', 'http://halto.example.org'],
  ['SECRET_KEY', 'too-short'],
  ['DATABASE_URL', 'mysql://localhost/halto'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['STAFF_EMAILS', 'a@example.org, nobody'],
])('%s=%s is refused by name, and its value is not repeated', (name, value) => {
  const problems = problemsOf({ ...complete, [name]: value });

  expect(problems).toEqual([expect.stringMatching(`^${name} must`)]);
  expect(problems[0]).not.toContain(value);
});
