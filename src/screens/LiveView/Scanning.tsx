import { useState } from 'react';
import { Bar } from '../../component/Bar';
import { Button } from '../../component/Button';
import { Flash } from '../../component/Flash';
import { useAnnouncement } from '../../component/useAnnouncement';
import type { Waiting } from '../../store/scan/model/SheetSpotter';
import { retake, selectLastTake } from '../../store/scan/scan';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAlbumPhotos } from '../../store/library/librarySlice';
import type { RootState } from '../../store/types';
import { useRoom } from '../../theme';
import { counted } from '../shared/words';

const ADVICE: Record<Waiting, string> = {
  'no-page': 'Lay a sheet down',
  hand: 'Take your hand away',
  moving: 'Let it lie still',
  taken: 'Next sheet',
};

const DROPPED = {
  retaken: 'Touch the sheet to take it again',
  failed: 'Not saved. Touch the sheet to try again',
};

function adviceFor({ connection: { frozen, status }, page, scan }: RootState): string {
  if (!page.live.clean) {
    return 'Turn Clean page on to go on';
  }
  if (frozen) {
    return 'Unfreeze to go on';
  }
  if (status !== 'connected') {
    return 'Waiting for the camera';
  }
  return scan.dropped && scan.waiting === 'taken' ? DROPPED[scan.dropped] : ADVICE[scan.waiting];
}

const usePageCount = (setId: string) =>
  useAppSelector(state => selectAlbumPhotos(state, setId).length);

export function ScanBar({ setId, onDone }: { setId: string; onDone(): Promise<void> }) {
  const dispatch = useAppDispatch();
  const { compact } = useRoom();
  const count = usePageCount(setId);
  const advice = useAppSelector(adviceFor);
  const canRetake = useAppSelector(state => selectLastTake(state) !== undefined);
  const headline = counted(count, 'page');
  useAnnouncement(headline);
  return (
    <Bar lit name="Scan" icon="scanner" headline={headline} detail={advice}>
      <Button
        label="Retake"
        tone="strip"
        icon={compact ? undefined : 'undo'}
        disabled={!canRetake}
        onPress={() => dispatch(retake())}
      />
      <Button
        label="Done"
        tone="strip"
        icon={compact ? undefined : 'check-bold'}
        onPress={onDone}
      />
    </Bar>
  );
}

/** Flashes when a page has been saved, but not when Retake drops one. */
export function ScanFlash({ setId }: { setId: string }) {
  const count = usePageCount(setId);
  const [last, setLast] = useState({ count, rose: false });
  if (count !== last.count) {
    setLast({ count, rose: count > last.count });
  }
  return last.rose && <Flash key={count} count={count} />;
}
