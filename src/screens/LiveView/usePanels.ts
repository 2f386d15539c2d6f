import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAndroidBack } from '../../component/useAndroidBack';
import { scanPaused } from '../../store/scan/scanSlice';
import { useAppDispatch } from '../../store/hooks';
import type { BoardName } from '../../store/lib/boards';
import { typingEnded } from '../../store/marks/marksSlice';
import { cleanSwitched } from '../../store/paper/pageSlice';

/** At most one is open. */
type Panel = 'view' | 'more' | 'corners' | 'pages';

/** What Live View has open over the picture, and Android's Back, which closes that before it leaves. */
export function usePanels(board: BoardName, scanId: string | undefined, onLeave: () => unknown) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const [open, setOpen] = useState<Panel | null>(null);
  const [presenting, setPresenting] = useState(false);
  const [annotating, setAnnotating] = useState(false);

  if (open && !focused) {
    setOpen(null);
  }

  const close = () => {
    dispatch(typingEnded({ board }));
    setOpen(null);
  };
  const endPresenting = () => setPresenting(false);

  useAndroidBack(focused, open ? close : presenting ? endPresenting : onLeave);

  useEffect(() => {
    dispatch(scanPaused(open === 'corners'));
  }, [dispatch, open, scanId]);

  return {
    open,
    presenting,
    annotating: annotating && open !== 'corners',
    close,
    endPresenting,
    toggle: (panel: Panel) => setOpen(open === panel ? null : panel),

    present() {
      close();
      setPresenting(true);
    },

    toggleAnnotating() {
      close();
      setAnnotating(!annotating || open === 'corners');
    },

    placeCorners() {
      dispatch(cleanSwitched({ board, clean: true }));
      setOpen('corners');
    },
  };
}
