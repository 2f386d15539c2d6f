import { Label } from '../../component/Label';
import { useAppSelector, useViewServices } from '../../store/hooks';
import { PROVIDERS } from '../../store/uploads/model/account';
import type { Batch } from '../../store/uploads/summaries';
import type { Holdup } from '../../store/uploads/uploadsSlice';
import { counted } from '../shared/words';

function holdupWords({ trouble, message }: Holdup, name: string): string {
  switch (trouble) {
    case 'offline':
      return `${name} cannot be reached. Uploading goes on by itself when DocCam is open and has internet; you can close this.`;
    case 'blocked':
      return `${message} Uploading goes on by itself on a network that lets it through.`;
    case 'busy':
      return `${name} has asked for a pause. Uploading goes on by itself after it.`;
    default:
      return `${message} Trying once more.`;
  }
}

/** Why the batch's queued jobs are not going out. */
export function Holdups({ batch: { queuedFor, ahead } }: { batch: Batch }) {
  const { cloud } = useViewServices();
  const holdups = useAppSelector(state => state.uploads.holdups);
  const reasons = PROVIDERS.flatMap(id =>
    holdups[id] && queuedFor[id] > 0 ? holdupWords(holdups[id], cloud[id].name) : [],
  );
  if (reasons.length === 0 && ahead > 0) {
    reasons.push(`Waiting for ${counted(ahead, 'earlier upload')}.`);
  }
  return reasons.map(reason => (
    <Label key={reason} role="status" aria-live="polite">
      {reason}
    </Label>
  ));
}
