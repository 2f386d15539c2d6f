import { useState } from 'react';
import { Button } from '../component/Button';
import { Choices } from '../component/Choices';
import { Column } from '../component/Column';
import { LabelledField } from '../component/LabelledField';
import { Notice } from '../component/Notice';
import { Sheet } from '../component/Sheet';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { parseWholeNumber, type Range } from '../store/lib/numbers';
import { selectTimeLapse } from '../store/library/librarySlice';
import type { Problem } from '../store/notices/noticesSlice';
import { INTERVAL_SECONDS } from '../store/settings/model/settings';
import { DURATION_MINUTES, SHOT_COUNT } from '../store/timelapse/model/plan';
import { NO_LIVE_PICTURE, startTimeLapse } from '../store/timelapse/run';
import { AlbumBar } from './shared/TimeLapseBar';
import { rangeWords, STOP_CONDITIONS } from './shared/words';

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

function PlanForm({ onStarted }: { onStarted(): void }) {
  const dispatch = useAppDispatch();
  const { defaultIntervalSec, defaultStop } = useAppSelector(state => state.settings);
  const [stop, setStop] = useState(defaultStop);
  const interval = useNumberField('Interval', INTERVAL_SECONDS, 'seconds', defaultIntervalSec);
  const count = useNumberField('Shot count', SHOT_COUNT, 'shots', 60);
  const duration = useNumberField('Duration', DURATION_MINUTES, 'minutes', 10);
  const limit = stop === 'count' ? count : duration;
  const [tried, setTried] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const live = useAppSelector(state => state.connection.status === 'connected');
  if (live && problem === NO_LIVE_PICTURE) {
    setProblem(null);
  }

  const start = async () => {
    setTried(true);
    if (interval.value && limit.value) {
      const planned =
        stop === 'count' ? { plannedShots: limit.value } : { plannedMinutes: limit.value };
      const refusal = await dispatch(startTimeLapse({ intervalSec: interval.value, ...planned }));
      return refusal ? setProblem(refusal) : onStarted();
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
    <Column>
      {field(interval)}
      <Choices name="Stop by" choices={STOP_CONDITIONS} chosen={stop} onChoose={setStop} />
      {field(limit)}
      {problem && <Notice {...problem} />}
      <Button label="Start" icon="timelapse" onPress={start} />
    </Column>
  );
}

/** Sets one up or, since only one runs at a time, shows the one that is running. */
export function TimeLapseSheet({ navigation }: ScreenProps<'TimeLapseSheet'>) {
  const running = useAppSelector(state =>
    state.timeLapse.running ? selectTimeLapse(state, state.timeLapse.albumId) : undefined,
  );
  const close = () => navigation.popTo('Camera');
  return (
    <Sheet title="Time Lapse" onClose={close}>
      {running ? <AlbumBar album={running} /> : <PlanForm onStarted={close} />}
    </Sheet>
  );
}
