import { Button } from '../../component/Button';
import { Notice } from '../../component/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { noticeDismissed } from '../../store/notices/noticesSlice';

/** What has gone wrong, until it is put right or dismissed. */
export function Notices() {
  const dispatch = useAppDispatch();
  return useAppSelector(state => state.notices).map(
    ({ code, title, detail, subjects: { length } }) => (
      <Notice
        key={code}
        title={title}
        detail={length > 1 ? `${detail} (${length} times in all)` : detail}
      >
        <Button label="OK" tone="plain" onPress={() => dispatch(noticeDismissed(code))} />
      </Notice>
    ),
  );
}
