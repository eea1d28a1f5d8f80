import type { ReactElement } from 'react';
import { moveSchema, type Move, type Switches } from '../../../../test/operator/switches';
import type { OperatorReport } from '../../../server/sharing/report';
import { control } from '../../control';
import { Choice, Section, Toggle } from '../parts';
import { useAction, useControl } from '../useControl';

const CHOICES = [
  [
    'consent',
    'Linking',
    {
      ask: 'Asks the customer',
      linked: 'Ends linked',
      expired: 'Ends expired',
      refused: 'Ends refused',
    },
  ],
  ['service', 'Answers', { up: 'Promptly', slow: 'Slowly', hanging: 'Never', down: 'With 503' }],
  [
    'commitReply',
    'Reply to a booking',
    { sent: 'Arrives', dropped: 'Is lost', droppedThenDown: 'Is lost, then 503' },
  ],
  ['confirms', 'Confirms', { onCommit: 'After a hold', atOnce: 'With no hold', later: 'Not yet' }],
  [
    'holds',
    'Holds',
    {
      asOffered: 'What it offered',
      otherStation: 'At another station',
      otherClass: 'Another class',
      dearer: 'At a higher price',
    },
  ],
  ['apiVersion', 'TOMP version', { '1.6.1': '1.6.1', '1.5.0': '1.5.0 (needs a setting)' }],
  [
    'signIn',
    'Sign-in service',
    {
      usual: 'As usual',
      noOfflineScope: 'Rejects offline_access',
      secretInBody: 'Wants client_secret_post',
      secretInBodyUnannounced: 'The same, unannounced',
      noRevocation: 'Cannot revoke',
      audience: 'Wants an audience (needs a setting)',
      customerClaim: 'Has its own id claim (needs a setting)',
    },
  ],
  [
    'tokenError',
    'Token endpoint',
    {
      none: 'Gives tokens',
      invalid_scope: 'invalid_scope',
      interaction_required: 'interaction_required',
      consent_required: 'consent_required',
      access_denied: 'access_denied',
    },
  ],
] as const;

const TOGGLES = [
  ['takesCar', 'Someone else takes the car'],
  ['raisesPrices', 'Prices have gone up'],
  ['expiresHolds', 'Holds run out'],
  ['blocksCustomer', 'The customer is blocked'],
  ['jamsLock', 'The lock is jammed'],
  ['repeatsFare', 'Repeats the fare on the leg'],
  ['renamesBookings', 'Gives bookings a new id'],
  ['listsBookings', 'Lists bookings'],
  ['omitsCurrency', 'Leaves out the currency'],
  ['takesDeposit', 'Takes a deposit'],
  ['inclusiveScales', 'Counts scaleTo in'],
] as const;

export function OperatorSection(): ReactElement | null {
  const report = useControl<OperatorReport>('/operator', 2000);
  const set = useAction((switches: Partial<Switches>) => control('PATCH', '/operator', switches));
  const expire = useAction(() => control('POST', '/operator/expire-links'));
  const cancel = useAction(() =>
    control('POST', '/operator/cancel-bookings').then(() => control('POST', '/jobs')),
  );
  const move = useAction((what: Move) =>
    control('POST', '/operator/move-bookings', { move: what }).then(() => control('POST', '/jobs')),
  );
  if (!report) return null;

  const { switches, customer, bookings } = report;
  return (
    <Section
      title="Car-sharing operator"
      error={set.error ?? expire.error ?? cancel.error ?? move.error}
    >
      <small>
        Sign in at Lindauto as <code>{customer.email}</code> with the password{' '}
        <code>{customer.password}</code>.
      </small>
      {CHOICES.map(([name, label, options]) => (
        <Choice<string>
          key={name}
          label={label}
          options={options}
          value={switches[name]}
          onChange={value => set.mutate({ [name]: value })}
        />
      ))}
      {TOGGLES.map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          value={switches[name]}
          onChange={value => set.mutate({ [name]: value })}
        />
      ))}
      <div className="row">
        <button onClick={() => expire.mutate()}>Expire the link</button>
        <button onClick={() => cancel.mutate()}>Cancel the bookings</button>
      </div>
      <div className="row">
        {moveSchema.options.map(what => (
          <button key={what} onClick={() => move.mutate(what)}>
            Change the {what}
          </button>
        ))}
      </div>
      {bookings.length > 0 && (
        <ul aria-label="Bookings at the operator">
          {bookings.map(({ id, car, state, reports }) => (
            <li key={id}>
              {[id, car, state.toLowerCase(), ...reports.map(words => `“${words}”`)].join(' · ')}
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
