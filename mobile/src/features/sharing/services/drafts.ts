import { carBookingsApi, endsBookingAttempt, needsLink, t, type CarBooking } from '@halto/contract';
import { call, toApiError, type ApiError } from '../../../api';
import { createStoredStore, now } from '../../../store';
import { randomUuid } from '../../../utils/randomUuid';
import { choiceOf, isSameChoice, type CarDraft } from '../utils/draft';
import { keepBooking } from './bookings';
import { requireConnection } from './connection';

export interface SavedDraft {
  draft: CarDraft;
  /** Every try at this car and these times sends the same key, so it books once at most. */
  key: string;
  /** Set from sending until the outcome is known, with the bookings that were there before. */
  unanswered: { earlierIds: string[] } | null;
}

const useDraftStore = createStoredStore<{ saved: SavedDraft[] }>({
  name: 'carDrafts',
  version: 1,
  initial: { saved: [] },
  owner: 'account',
  signOutWarning: ({ saved }) =>
    saved.some(entry => entry.unanswered && isStillAhead(entry, now()))
      ? t('sharing.signOut.unanswered')
      : null,
});

export function isStillAhead({ draft, unanswered }: SavedDraft, at: Date): boolean {
  return at < new Date(unanswered ? draft.returnAt : draft.pickUpAt);
}

export function useSavedDrafts(): SavedDraft[] {
  return useDraftStore(state => state.saved);
}

function findSaved(draft: CarDraft): SavedDraft | undefined {
  return useDraftStore.getState().saved.find(entry => isSameChoice(entry.draft, draft));
}

async function replaceSaved(draft: CarDraft, ...entries: SavedDraft[]): Promise<void> {
  const stays = (entry: SavedDraft): boolean =>
    !isSameChoice(entry.draft, draft) && isStillAhead(entry, now());

  await useDraftStore.setState(({ saved }) => ({ saved: [...saved.filter(stays), ...entries] }));
}

function entryFor(draft: CarDraft): SavedDraft {
  return { key: randomUuid(), unanswered: null, ...findSaved(draft), draft };
}

export function saveDraft(draft: CarDraft): Promise<void> {
  return replaceSaved(draft, entryFor(draft));
}

function dropDraft(draft: CarDraft): Promise<void> {
  return replaceSaved(draft);
}

/** For a rider who turns back. A draft that may have become a booking stays. */
export function abandonDraft(draft: CarDraft): void {
  if (!findSaved(draft)?.unanswered) void dropDraft(draft);
}

/** The booking that a draft turned into, although its answer never arrived. */
export function bookingMadeFrom(
  { draft, unanswered }: SavedDraft,
  bookings: CarBooking[],
): CarBooking | undefined {
  return bookings.find(
    booking =>
      unanswered && !unanswered.earlierIds.includes(booking.id) && isSameChoice(booking, draft),
  );
}

export function dropBookedDrafts(bookings: CarBooking[]): void {
  for (const entry of useDraftStore.getState().saved)
    if (bookingMadeFrom(entry, bookings)) void dropDraft(entry.draft);
}

/** An unanswered draft goes only once the server has been asked. Gives the booking, if it made one. */
export async function discardDraft(draft: CarDraft): Promise<CarBooking | undefined> {
  const entry = entryFor(draft);
  const { bookings } = entry.unanswered ? await call(carBookingsApi.list) : { bookings: [] };
  const booking = bookingMadeFrom(entry, bookings);

  if (booking) await keepBooking(booking);
  await dropDraft(draft);
  return booking;
}

/** `before` is the entry as it stood ahead of the failed try. */
async function noteFailure(before: SavedDraft, error: ApiError): Promise<void> {
  const { draft } = before;
  const code = error.code ?? '';
  // The account may have been signed out meanwhile.
  if (!findSaved(draft)) return;

  // The server gives these only for a key that has booked nothing.
  const isSurelyUnbooked = needsLink(code) || code === 'operator_down';

  if (endsBookingAttempt(code)) await dropDraft(draft);
  else if (isSurelyUnbooked) await replaceSaved(draft, { ...before, unanswered: null });
  else if (!error.temporary) await replaceSaved(draft, before);
}

/** The key is on disk before the request leaves, so not even a restart can book twice. */
export async function bookDraft(draft: CarDraft, bookings: CarBooking[]): Promise<CarBooking> {
  await requireConnection();

  const entry = entryFor(draft);
  const earlierIds = bookings.filter(booking => isSameChoice(booking, draft)).map(({ id }) => id);
  await replaceSaved(draft, { ...entry, unanswered: entry.unanswered ?? { earlierIds } });

  try {
    const booking = await call(carBookingsApi.book, {
      headers: { 'idempotency-key': entry.key },
      body: { ...choiceOf(draft), distanceKm: draft.distanceKm, price: draft.price },
    });
    await keepBooking(booking);
    await dropDraft(draft);
    return booking;
  } catch (error) {
    await noteFailure(entry, toApiError(error));
    throw error;
  }
}
