import { carBookingsApi, carProblemSchema, t, type CarProblem } from '@halto/contract';
import { useRef, useState, type ReactElement } from 'react';
import { call } from '../../../api';
import { useUnsavedText } from '../../../hooks/useUnsavedText';
import type { ScreenProps } from '../../../navigation';
import { randomUuid } from '../../../utils/randomUuid';
import { useHeldBooking } from '../hooks/useBooking';
import { useBookingAction } from '../hooks/useBookingAction';
import { ReportProblemScreenView, type ProblemForm } from './ReportProblemScreen.view';

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>): ReactElement | null {
  const { id, kind } = route.params;
  const booking = useHeldBooking(id);
  const [form, setForm] = useState<ProblemForm>({ kind, comment: '' });
  const [hasTried, setHasTried] = useState(false);
  const finish = useUnsavedText(form.comment.trim() !== '', t('sharing.report.leave'));
  // Every try at the same words has the same key, so they reach the operator once at most.
  const keys = useRef(new Map<string, string>());

  const sending = useBookingAction(undefined, async (body: CarProblem) => {
    const key = keys.current.get(body.comment) ?? randomUuid();
    keys.current.set(body.comment, key);

    const reported = await call(carBookingsApi.report, {
      params: { id },
      headers: { 'idempotency-key': key },
      body,
    });
    finish(t('sharing.report.sent', { operator: reported.operator }));
    return reported;
  });

  const parsed = carProblemSchema.safeParse(form);
  const errorOf = (field: keyof ProblemForm): string | undefined =>
    hasTried ? parsed.error?.issues.find(({ path }) => path[0] === field)?.message : undefined;

  function send(): void {
    setHasTried(true);
    if (parsed.success) sending.run(parsed.data);
  }

  if (!booking) return null;
  return (
    <ReportProblemScreenView
      booking={booking}
      form={form}
      errors={{ kind: errorOf('kind'), comment: errorOf('comment') }}
      sending={sending}
      onChange={setForm}
      onSend={send}
    />
  );
}
