import { Dialog } from '../../component/Dialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { goAhead } from '../../store/teaching/leaving';
import { questionChanged, type Question } from '../../store/teaching/teachingSlice';

export function LeaveQuestion({ before, unsaved }: Question) {
  const dispatch = useAppDispatch();
  const label = before === 'unfreezing' ? 'Unfreeze' : 'Leave';
  const stops = useAppSelector(state => state.timeLapse.running) && before === 'leaving';
  const message = [
    stops && 'Its shots so far are kept.',
    unsaved && 'This page, as it is now, is not in Gallery.',
    before === 'unfreezing' && 'The camera may not come back.',
  ];
  return (
    <Dialog
      title={
        stops
          ? 'Leave and stop the time lapse?'
          : unsaved
            ? `${label} without capturing?`
            : 'Leave this camera?'
      }
      message={message.filter(Boolean).join(' ')}
      confirm={{ label, tone: 'danger', onPress: () => dispatch(goAhead(before)) }}
      onCancel={() => dispatch(questionChanged(null))}
    />
  );
}
