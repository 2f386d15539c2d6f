import { Button } from '../../component/Button';
import { Notice } from '../../component/Notice';
import { problemChanged } from '../../store/gallery/gallerySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** A save, delete or share that failed. */
export function GalleryNotice() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.gallery.problem);
  return (
    problem && (
      <Notice {...problem}>
        <Button label="OK" tone="plain" onPress={() => dispatch(problemChanged(null))} />
      </Notice>
    )
  );
}
