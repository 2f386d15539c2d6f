import { useEffect, useState } from 'react';
import { selectConnection } from '../camera/connectionSlice';
import { selectLook } from '../board/selectors';
import { useAppDispatch, useAppSelector, useViewServices } from '../hooks';
import { measureRoom, type Room } from './room';

const TICK_MS = 1000;

/** The date and time, to within a second. */
export function useNow(): number {
  const { clock } = useViewServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}

/**
 * Undefined until it is measured, and null without a live picture. It is measured again when the
 * camera comes back, and when Clean page finds or loses the page, which changes what is stored.
 */
export function useShotRoom(): Room | null | undefined {
  const dispatch = useAppDispatch();
  const live = useAppSelector(state => selectConnection(state).status === 'connected');
  const cleaned = useAppSelector(state => selectLook(state, 'live').corners !== null);
  const [room, setRoom] = useState<Room | null>();
  useEffect(() => {
    let wanted = true;
    if (live) {
      void dispatch(measureRoom()).then(measured => wanted && setRoom(measured));
    }
    return () => {
      wanted = false;
    };
  }, [dispatch, live, cleaned]);
  return live ? room : (room ?? null);
}
