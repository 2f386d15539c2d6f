import { Bar } from '../../component/Bar';
import { Button } from '../../component/Button';
import { useAnnouncement } from '../../component/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAlbum } from '../../store/library/librarySlice';
import { endingChanged, type Ending } from '../../store/teaching/teachingSlice';
import { counted, SET_ICON } from '../shared/words';

/** What End lesson made. */
export function LessonEnded({ albumId, title, count, onOpen }: Ending & { onOpen(): void }) {
  const dispatch = useAppDispatch();
  const isThere = useAppSelector(state => selectAlbum(state, albumId) !== undefined);
  const dismiss = () => dispatch(endingChanged(null));
  const detail =
    count > 0 ? `${counted(count, 'page')} in "${title}"` : 'No page was kept, so it has no album';
  useAnnouncement(`Lesson ended. ${detail}`);
  return (
    <Bar name="Lesson" icon={SET_ICON} headline="Lesson ended" detail={detail}>
      {isThere && (
        <Button
          label="Open"
          tone="key"
          onPress={() => {
            dismiss();
            onOpen();
          }}
        />
      )}
      <Button label="OK" tone="key" onPress={dismiss} />
    </Bar>
  );
}
