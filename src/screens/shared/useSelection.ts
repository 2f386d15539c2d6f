import { addListener, createAction, type Dispatch } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { Section } from '../../store/lib/GridLayout';

export type Ticks = ReadonlySet<string>;

type Listen = (action: ReturnType<typeof addListener>) => () => void;

type Items = readonly { id: string }[];

export const hasAll = (ticks: Ticks, items: Items) => items.every(({ id }) => ticks.has(id));

/** Ends the selection, also from a sheet above it, so that the next one to be sent starts empty. */
export const selectionSent = createAction('selection/sent');

/** Which tiles are selected. A new `subject` ends the selection, so that no tick is ever out of sight. */
export function useSelection<Item extends { id: string }>(
  sections: Section<Item>[],
  subject: unknown,
) {
  /** Null while not selecting. */
  const [ticks, setTicks] = useState<Ticks | null>(null);
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject !== lastSubject) {
    setLastSubject(subject);
    setTicks(null);
  }
  const dispatch = useDispatch<Listen & Dispatch>();
  useEffect(
    () => dispatch(addListener({ actionCreator: selectionSent, effect: () => setTicks(null) })),
    [dispatch],
  );
  const selected = useMemo(
    () => (ticks ? sections.flatMap(({ items }) => items.filter(({ id }) => ticks.has(id))) : []),
    [sections, ticks],
  );
  /** Selects them all, unless they all are. */
  const toggle = useCallback(
    (items: Items) =>
      setTicks(now => {
        const next = new Set(now);
        const change = hasAll(next, items) ? 'delete' : 'add';
        items.forEach(({ id }) => next[change](id));
        return next;
      }),
    [],
  );
  return {
    ticks,
    selected,
    isAll: selected.length === sections.reduce((sum, { items }) => sum + items.length, 0),
    toggle,
    toggleAll: () => toggle(sections.flatMap(({ items }) => items)),
    begin: () => setTicks(new Set()),
    end: () => setTicks(null),
  };
}
