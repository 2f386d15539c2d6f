import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { PLAIN, type Look } from '../paper/model/look';

export interface CopyState {
  /** The photo whose frame and edits are on the copy's board. */
  photoId: string | null;
  /** That of the photo, or of the last copy that was saved. */
  savedLook: Look;
}

const initialState: CopyState = {
  photoId: null,
  savedLook: PLAIN,
};

export const copySlice = createSlice({
  name: 'copy',
  initialState,
  reducers: {
    copyOpened: (_state, { payload }: PayloadAction<CopyState>) => payload,
    copySaved(state, { payload }: PayloadAction<Look>) {
      state.savedLook = payload;
    },
    copyClosed: () => initialState,
  },
});

export const { copyClosed, copyOpened, copySaved } = copySlice.actions;
