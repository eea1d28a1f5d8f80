import type { MiddlewareHandler } from 'hono';

const GERMAN = new Map([
  ['Small', 'Kleinwagen'],
  ['Compact', 'Kompakt'],
  ['Estate', 'Kombi'],
  ['Cargo van', 'Transporter'],
  ['Time', 'Zeitpreis'],
  ['Distance', 'Kilometerpreis'],
  ['Long distance', 'Langstrecke'],
  ['Bumper', 'Stoßstange'],
  ['scratch, about 10 cm', 'Kratzer, etwa 10 cm'],
  ["Small dent in the driver's door", 'Kleine Delle in der Fahrertür'],
  [
    'The charging card is in the glove box. Plug the car in when you return it.',
    'Die Ladekarte liegt im Handschuhfach. Schließen Sie bei der Rückgabe das Ladekabel an.',
  ],
  [
    'The fuel card is in the glove box. Return the car at least a quarter full.',
    'Die Tankkarte liegt im Handschuhfach. Geben Sie das Auto mindestens viertelvoll zurück.',
  ],
]);

/** Names are the same in both languages. */
export function inGerman(text: string): string {
  return GERMAN.get(text) ?? text;
}

export const followAcceptLanguage: MiddlewareHandler = async (context, next) => {
  await next();
  const isJson = context.res.headers.get('content-type') === 'application/json';
  if (!isJson || !context.req.header('accept-language')?.startsWith('de')) return;

  const body = JSON.stringify(await context.res.json(), (_, value: unknown) =>
    typeof value === 'string' ? inGerman(value) : value,
  );
  context.res = new Response(body, context.res);
};
