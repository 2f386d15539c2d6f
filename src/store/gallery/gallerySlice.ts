import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { newestFirst, type Photo } from '../model/photos/photo';

export interface GalleryProblem {
  title: string;
  detail: string;
}

const photos = createEntityAdapter<Photo>({ sortComparer: newestFirst });

const initialState = photos.getInitialState({
  status: 'opening' as 'opening' | 'open' | 'failed',
  openError: '',
  /** Kept here, not in a screen, so that a save that fails late is still seen. */
  problem: null as GalleryProblem | null,
});

export const gallerySlice = createSlice({
  name: 'gallery',
  initialState,
  reducers: {
    libraryOpened(state, { payload }: PayloadAction<Photo[]>) {
      photos.setAll(state, payload);
      state.status = 'open';
    },
    libraryFailed(state, { payload }: PayloadAction<string>) {
      state.status = 'failed';
      state.openError = payload;
    },
    photoStored(state, { payload }: PayloadAction<Photo>) {
      photos.setOne(state, payload);
    },
    photosDeleted(state, { payload }: PayloadAction<string[]>) {
      photos.removeMany(state, payload);
    },
    problemChanged(state, { payload }: PayloadAction<GalleryProblem | null>) {
      state.problem = payload;
    },
  },
});

export const { libraryFailed, libraryOpened, photosDeleted, photoStored, problemChanged } =
  gallerySlice.actions;

export const { selectAll: selectPhotos, selectById: selectPhoto } = photos.getSelectors(
  gallerySlice.selectSlice,
);
