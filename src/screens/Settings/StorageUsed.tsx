import { useEffect, useState } from 'react';
import { Label } from '../../component/Label';
import { useAppSelector, useViewServices } from '../../store/hooks';
import { logError } from '../../store/lib/log';
import { selectBytesUsed, selectPhotos } from '../../store/library/librarySlice';
import { selectKeptFiles } from '../../store/uploads/summaries';
import { counted, sizeWords } from '../shared/words';

export function StorageUsed() {
  const { files } = useViewServices();
  const opening = useAppSelector(state => state.library.status === 'opening');
  const count = useAppSelector(state => selectPhotos(state).length);
  const kept = useAppSelector(selectKeptFiles);
  const used = useAppSelector(selectBytesUsed) + kept.bytes;
  const waiting = kept.count > 0 ? ` and ${counted(kept.count, 'file')} waiting for upload` : '';
  const [free, setFree] = useState<number>();
  useEffect(() => {
    files.freeBytes().then(setFree, logError);
  }, [files, used]);
  return (
    <Label>
      {opening ? 'Counting…' : `${sizeWords(used)} in ${counted(count, 'photo')}${waiting}.`}
      {free !== undefined && ` ${sizeWords(free)} is free.`}
    </Label>
  );
}
