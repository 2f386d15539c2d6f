import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { albumsFound, selectDaysFound } from '../../store/library/gallery';
import { selectAlbums } from '../../store/library/librarySlice';
import type { Album } from '../../store/library/model/album';

export type Tab = 'all' | Album['kind'];

const NONE: never[] = [];

/** What a tab shows: days under All, and albums under the others. */
export function useFound(tab: Tab, today: string, search: string) {
  const deleting = useAppSelector(state => state.timeLapse.deleting);
  const allDays = useAppSelector(state =>
    tab === 'all' && state.library.status !== 'failed'
      ? selectDaysFound(state, today, search)
      : NONE,
  );
  // A long time lapse takes a while to stop and be deleted.
  const days = useMemo(
    () =>
      deleting.length === 0
        ? allDays
        : allDays
            .map(day => ({ ...day, items: day.items.filter(({ id }) => !deleting.includes(id)) }))
            .filter(day => day.items.length > 0),
    [allDays, deleting],
  );
  const allAlbums = useAppSelector(selectAlbums);
  const albums = useMemo(
    () =>
      albumsFound(
        allAlbums.filter(({ kind }) => kind === tab),
        today,
        search,
      ),
    [allAlbums, search, tab, today],
  );
  return { days, albums };
}
