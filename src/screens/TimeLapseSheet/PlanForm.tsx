import { useState } from 'react';
import { Button } from '../../component/Button';
import { Choices } from '../../component/Choices';
import { Column } from '../../component/Column';
import { Dialog } from '../../component/Dialog';
import { LabelledField } from '../../component/LabelledField';
import { Notice } from '../../component/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { parseWholeNumber, type Range } from '../../store/lib/numbers';
import type { Plan } from '../../store/library/model/album';
import type { Problem } from '../../store/notices/noticesSlice';
import { INTERVAL_SECONDS } from '../../store/settings/model/settings';
import { DURATION_MINUTES, endsTooSoon, SHOT_COUNT } from '../../store/timelapse/model/plan';
import { NO_LIVE_PICTURE, startTimeLapse } from '../../store/timelapse/run';
import { counted, rangeWords, STOP_CONDITIONS } from '../shared/words';
import { Forecast } from './Forecast';

function useNumberField(name: string, range: Range, unit: string, initial: number) {
  const [text, setText] = useState(String(initial));
  const { value, error } = parseWholeNumber(text, range);
  const hint = rangeWords(range, unit);
  return {
    value,
    error,
    input: { name, hint, value: text, onChangeText: setText, inputMode: 'numeric' } as const,
  };
}

const planOf = (intervalSec: number, stop: 'count' | 'duration', limit: number): Plan =>
  stop === 'count' ? { intervalSec, plannedShots: limit } : { intervalSec, plannedMinutes: limit };

export function PlanForm({ onStarted }: { onStarted(): void }) {
  const dispatch = useAppDispatch();
  const { defaultIntervalSec, defaultStop } = useAppSelector(state => state.settings);
  const [stop, setStop] = useState(defaultStop);
  const interval = useNumberField('Interval', INTERVAL_SECONDS, 'seconds', defaultIntervalSec);
  const count = useNumberField('Shot count', SHOT_COUNT, 'shots', 60);
  const duration = useNumberField('Duration', DURATION_MINUTES, 'minutes', 10);
  const limit = stop === 'count' ? count : duration;
  const [tried, setTried] = useState(false);
  const [questioned, setQuestioned] = useState<Plan | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const live = useAppSelector(state => state.connection.status === 'connected');
  if (live && problem === NO_LIVE_PICTURE) {
    setProblem(null);
  }

  const plan = interval.value && limit.value ? planOf(interval.value, stop, limit.value) : null;

  const begin = async (chosen: Plan) => {
    setQuestioned(null);
    const refusal = await dispatch(startTimeLapse(chosen));
    return refusal ? setProblem(refusal) : onStarted();
  };

  const start = async () => {
    setTried(true);
    if (plan && endsTooSoon(plan)) {
      setQuestioned(plan);
    } else if (plan) {
      await begin(plan);
    }
  };

  // An emptied field is about to be typed in, and is no mistake until Start.
  const field = ({ input, error }: typeof interval) => (
    <LabelledField
      {...input}
      error={tried || input.value !== '' ? error : undefined}
      onSubmitEditing={start}
    />
  );

  return (
    <>
      {/* Above the fields, where the keyboard cannot hide it. */}
      <Forecast plan={plan} />
      <Column>
        {field(interval)}
        <Choices name="Stop by" choices={STOP_CONDITIONS} chosen={stop} onChoose={setStop} />
        {field(limit)}
        {problem && <Notice {...problem} />}
        <Button label="Start" icon="timelapse" onPress={start} />
      </Column>
      {questioned?.plannedMinutes !== undefined && (
        <Dialog
          title="Take only one shot?"
          message={`The duration, ${counted(questioned.plannedMinutes, 'minute')}, is shorter than the interval, ${questioned.intervalSec} seconds. It is over before a second shot is due.`}
          cancelLabel="Change it"
          onCancel={() => setQuestioned(null)}
          confirm={{ label: 'Take one', onPress: () => begin(questioned) }}
        />
      )}
    </>
  );
}
