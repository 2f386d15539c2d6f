import { Dialog } from '../../component/Dialog';
import type { Question } from './useLivePage';

interface Props extends Question {
  shooting: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function PageQuestion({ before, unsaved, shooting, onConfirm, onCancel }: Props) {
  const label = before === 'unfreezing' ? 'Unfreeze' : 'Leave';
  const stops = shooting && before === 'leaving';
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
      confirm={{ label, tone: 'danger', onPress: onConfirm }}
      onCancel={onCancel}
    />
  );
}
