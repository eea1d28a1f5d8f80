import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, offline } from '../../../../../dev/storybook/remote';
import { rider } from '../../../../../test/fixtures';
import { carDraft, lindauto } from '../../../../../test/fixtures/sharing';
import { ApiError } from '../../../api';
import type { LinkAttempt, LinkStep } from '../hooks/useLinkAttempt';
import type { LinkFailure } from '../utils/linkFailures';
import { LinkAccountScreenView } from './LinkAccountScreen.view';

function attemptAt(step: LinkStep): LinkAttempt {
  return {
    step,
    starting: false,
    start: action('start'),
    complete: action('complete'),
    fail: action('fail'),
  };
}

const meta = {
  title: 'Sharing/Link account',
  component: LinkAccountScreenView,
  args: {
    operator: loaded(lindauto),
    reason: 'first',
    email: rider.email,
    draft: carDraft,
    attempt: attemptAt({ name: 'intro' }),
  },
} satisfies Meta<typeof LinkAccountScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function after(failure: LinkFailure): Story {
  return { args: { attempt: attemptAt({ name: 'failure', failure }) } };
}

function refusedWith(code: string, message: string): Story {
  return after(new ApiError('refused', { code, message }));
}

const consent = {
  operator: lindauto,
  authorizationUrl: 'about:blank',
  redirectUri: 'https://halto.example.org/callback',
  linkBefore: null,
};

export const Start: Story = {};
export const Guest: Story = { args: { email: null } };
export const Expired: Story = { args: { reason: 'expired' } };
export const OtherAccount: Story = { args: { reason: 'otherAccount', draft: undefined } };
export const Consent: Story = { args: { attempt: attemptAt({ name: 'consent', consent }) } };
export const Checking: Story = { args: { attempt: attemptAt({ name: 'checking' }) } };
export const ClosedHalfway = after('closed');
export const PageFailed = after('page_failed');
export const TimedOut = after('link_timed_out');
export const ExpiredAtOnce = after('link_expired');
export const Declined = refusedWith('link_declined', 'You declined the link.');
export const Taken = refusedWith(
  'link_taken',
  'This Lindauto account is linked to another Halto account. Unlink it there first.',
);
export const OperatorDown = refusedWith('operator_down', 'Lindauto cannot be reached right now.');
export const Offline: Story = { args: { operator: offline } };
