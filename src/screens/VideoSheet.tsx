import { useMemo, useState } from 'react';
import { Choices } from '../component/Choices';
import { Label } from '../component/Label';
import type { ScreenProps } from '../navigation/routes';
import {
  expectedBytes,
  lengthWords,
  planVideo,
  suggestedSpeed,
  VIDEO_SPEEDS,
  videoRefusal,
} from '../store/export/model/videoRules';
import { makeVideo } from '../store/export/video';
import { useAppSelector } from '../store/hooks';
import { megabytes } from '../store/lib/numbers';
import { selectAlbumPhotos, selectTimeLapse } from '../store/library/librarySlice';
import type { Photo } from '../store/library/model/photo';
import { MAX_DROPBOX_BYTES } from '../store/uploads/model/adapters';
import { FileSheet } from './shared/FileSheet';
import { counted } from './shared/words';

const SPEEDS = VIDEO_SPEEDS.map(fps => ({ key: String(fps), label: `${fps} fps` }));

export function VideoSheet({ route: { params } }: ScreenProps<'VideoSheet'>) {
  const album = useAppSelector(state => selectTimeLapse(state, params.albumId));
  const latest = useAppSelector(state => selectAlbumPhotos(state, params.albumId));
  // The shots of the last try, which a running time lapse outgrows.
  const [filmed, setFilmed] = useState<Photo[]>([]);
  const [fps, setFps] = useState(() => suggestedSpeed(latest.length));
  const bytes = useMemo(
    () => (latest.length > 0 ? expectedBytes(planVideo(latest, fps)) : 0),
    [latest, fps],
  );
  const summary = ({ length }: Photo[]) =>
    `${counted(length, 'shot')}, ${lengthWords(length / fps)} long`;

  return (
    <FileSheet
      kind="video"
      title="Video"
      suggestedName={album?.title ?? ''}
      refusal={videoRefusal(latest)}
      progressSteps={100}
      make={making => {
        setFilmed(latest);
        return makeVideo(params.albumId, fps, making);
      }}
    >
      {isMaking => (
        <>
          <Choices
            name="Speed"
            choices={SPEEDS}
            chosen={String(fps)}
            disabled={isMaking}
            onChoose={key => setFps(Number(key))}
          />
          <Label>{summary(isMaking ? filmed : latest)}</Label>
          {album?.state === 'running' && (
            <Label>The time lapse is still running. The video has the shots so far.</Label>
          )}
          {bytes > MAX_DROPBOX_BYTES && (
            <Label>{`It may come to ${megabytes(bytes)} MB, too much to upload to Dropbox.`}</Label>
          )}
        </>
      )}
    </FileSheet>
  );
}
