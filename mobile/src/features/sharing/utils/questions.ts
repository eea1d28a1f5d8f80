import { t, type CancellationCost, type CarBooking } from '@halto/contract';
import type { confirm } from '../../../components/ui';
import { dotted, formatDuration, formatMoney, formatTime } from '../../../utils';

type Question = Parameters<typeof confirm>[0];

export function cancelQuestion(
  { operator, price }: CarBooking,
  cost: CancellationCost | null,
): Question {
  const question = {
    title: t('sharing.askCancel.title'),
    cancelLabel: t('sharing.askCancel.keep'),
    destructive: true,
  };
  if (!cost) {
    const message = t('sharing.askCancel.byTerms', { operator });
    return { ...question, message, confirmLabel: t('sharing.askCancel.anyway') };
  }
  if (cost.feeCents === 0)
    return {
      ...question,
      message: t('sharing.askCancel.free'),
      confirmLabel: t('sharing.askCancel.forFree'),
    };

  const fee = formatMoney(cost.feeCents, price.currency);
  const message = t('sharing.askCancel.late', { operator, fee });
  return { ...question, message, confirmLabel: t('sharing.askCancel.forFee', { fee }) };
}

export function startQuestion({ car, plate, damages }: CarBooking): Question {
  const check = damages?.length
    ? t('sharing.askStart.compare', { damages: damages.length })
    : t('sharing.askStart.lookOver');

  return {
    title: t('sharing.askStart.title'),
    message: `${dotted(car.name, plate)}\n${t('sharing.askStart.effect')} ${check}`,
    confirmLabel: t('sharing.askStart.confirm'),
    cancelLabel: t('sharing.label.notYet'),
  };
}

export function lateQuestion(station: string, arriveAt: string, minutesLate: number): Question {
  return {
    title: t('sharing.askLate.title', { duration: formatDuration(minutesLate) }),
    message: t('sharing.askLate.text', { station, time: formatTime(arriveAt) }),
    confirmLabel: t('sharing.askLate.move'),
    cancelLabel: t('sharing.askLate.keep'),
  };
}

export function returnQuestion({ car, station }: CarBooking): Question {
  const check =
    car.fuel === 'electric' ? 'sharing.askReturn.checkElectric' : 'sharing.askReturn.check';

  return {
    title: t('sharing.askReturn.title'),
    message: t(check, { station: station.name }),
    confirmLabel: t('sharing.askReturn.confirm'),
    cancelLabel: t('sharing.label.notYet'),
  };
}

export function unlinkQuestion(operator: string, upcomingCount: number): Question {
  const message =
    upcomingCount > 0
      ? t('sharing.askUnlink.upcoming', { operator, count: upcomingCount })
      : t('sharing.askUnlink.text', { operator });

  return {
    title: t('sharing.askUnlink.title', { operator }),
    message,
    confirmLabel: t('sharing.askUnlink.confirm'),
    cancelLabel: t('sharing.askUnlink.keep'),
    destructive: true,
  };
}
