import moment from 'moment';
import { Bar } from '../../component/Bar';
import { useAnnouncement } from '../../component/useAnnouncement';
import type { Plan } from '../../store/library/model/album';
import { lengthMs, shotsDue } from '../../store/timelapse/model/plan';
import type { Room } from '../../store/timelapse/room';
import { useNow, useShotRoom } from '../../store/timelapse/useForecast';
import { counted, sizeWords } from '../shared/words';

function endWords(plan: Plan, now: number): string {
  if (shotsDue(plan) === 1) {
    return 'at once';
  }
  const end = moment(now + lengthMs(plan));
  const isTomorrow = end.isSame(moment(now).add(1, 'day'), 'day');
  const day = end.isSame(now, 'day') ? '' : isTomorrow ? 'tomorrow ' : end.format('ddd D MMM ');
  return `${day}at ${end.format('HH:mm')}`;
}

/** Cut to two digits: pictures differ, so more would promise too much. */
function roughly(value: number, round: (value: number) => number): number {
  const unit = 10 ** Math.max(0, String(value).length - 2);
  return round(value / unit) * unit;
}

function roomWords(shots: number, room: Room | null | undefined): string {
  if (!room) {
    return room === null
      ? 'Its size is not known without a live picture.'
      : 'Working out its size…';
  }
  const { shotBytes, shotsThatFit } = room;
  const needs = `Needs about ${sizeWords(roughly(shots * shotBytes, Math.round)).replace('.0', '')}`;
  if (shots <= shotsThatFit) {
    return `${needs}.`;
  }
  return shotsThatFit === 0
    ? `${needs}, but storage is full.`
    : `${needs}, but only about ${counted(roughly(shotsThatFit, Math.floor), 'shot')} will fit.`;
}

/** What a plan comes to. It is always there, and as high, so that the form under it holds still. */
export function Forecast({ plan }: { plan: Plan | null }) {
  const now = useNow();
  const room = useShotRoom();
  const shots = plan ? shotsDue(plan) : 0;
  const tooBig = shots > (room?.shotsThatFit ?? Infinity);
  useAnnouncement(tooBig ? 'This time lapse will not fit in storage' : undefined);
  return (
    <Bar
      name="Plan"
      icon={tooBig ? 'alert' : 'calendar-clock'}
      headline={plan ? `${counted(shots, 'shot')}, ends ${endWords(plan, now)}` : 'No plan yet'}
      detail={plan ? roomWords(shots, room) : 'Enter both numbers to see its end and its size.'}
      lit={tooBig}
    />
  );
}
