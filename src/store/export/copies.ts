// The copies that Share has made stay for the receiving app, but only while their photos do not change.
import { createAction } from '@reduxjs/toolkit';
import { logError } from '../lib/log';
import { altersPhotos, selectIsCurrent } from '../library/current';
import type { OutgoingFile } from '../library/model/adapters';
import type { Source } from '../library/model/source';
import type { StartListening } from '../types';

export type Copy = OutgoingFile & { source: Source | undefined };

export const copiesShared = createAction<Copy[]>('export/copiesShared');

export function listenToCopies(startListening: StartListening): void {
  const copies = new Set<Copy>();

  startListening({
    actionCreator: copiesShared,
    effect: ({ payload }) => payload.forEach(copy => copies.add(copy)),
  });

  startListening({
    predicate: altersPhotos,
    effect(_action, { getState, extra: { sharing } }) {
      for (const copy of copies) {
        if (!selectIsCurrent(getState(), copy.source)) {
          copies.delete(copy);
          // If it stays, the next launch removes it.
          sharing.remove(copy).catch(logError);
        }
      }
    },
  });
}
