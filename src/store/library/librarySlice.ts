import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Album } from './model/album';
import { withItem, withItems, type Photo } from './model/photo';
import type { Contents } from './recovery';

export interface LibraryState extends Pick<Contents, 'photos' | 'albums'> {
  /** While it is opening, only the newest photos are listed, and only new albums. */
  status: 'opening' | 'open' | 'failed';
  /** The ids of photos that are listed before their files have been seen. */
  unchecked: string[];
  openError: string;
}

const initialState: LibraryState = {
  photos: [],
  albums: [],
  status: 'opening',
  unchecked: [],
  openError: '',
};

const NO_SHOTS: Photo[] = [];

const selectShotsByAlbum = createSelector(
  (state: LibraryState) => state.photos,
  photos => {
    const albums = new Map<string | undefined, Photo[]>();
    for (let i = photos.length - 1; i >= 0; i--) {
      const photo = photos[i]!;
      const shots = albums.get(photo.albumId);
      if (shots) {
        shots.push(photo);
      } else {
        albums.set(photo.albumId, [photo]);
      }
    }
    return albums;
  },
);

function takenSinceLaunch({ photos, unchecked }: LibraryState): Photo[] {
  const earlier = new Set(unchecked);
  return photos.filter(({ id }) => !earlier.has(id));
}

// There may be tens of thousands of photos. They are read past Immer's drafts, and frozen by hand
// so that Immer does not walk them either.
export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    newestListed(state, { payload }: PayloadAction<Photo[]>) {
      state.photos = freeze(withItems(payload, takenSinceLaunch(original(state))));
      state.unchecked = payload.map(({ id }) => id);
    },
    libraryOpened(state, { payload }: PayloadAction<Contents>) {
      state.photos = freeze(withItems(payload.photos, takenSinceLaunch(original(state))));
      state.albums = withItems(payload.albums, original(state).albums);
      state.unchecked = [];
      state.status = 'open';
    },
    libraryFailed(state, { payload }: PayloadAction<string>) {
      state.status = 'failed';
      state.openError = payload;
    },
    photoStored(state, { payload }: PayloadAction<Photo>) {
      state.photos = freeze(withItem(original(state).photos, payload));
    },
    photoRenamed(state, { payload: { id, title } }: PayloadAction<Pick<Photo, 'id' | 'title'>>) {
      const { photos } = original(state);
      state.photos = freeze(photos.map(photo => (photo.id === id ? { ...photo, title } : photo)));
    },
    photosDeleted(state, { payload }: PayloadAction<string[]>) {
      const gone = new Set(payload);
      state.photos = freeze(original(state).photos.filter(photo => !gone.has(photo.id)));
    },
    albumChanged(state, { payload }: PayloadAction<Album>) {
      state.albums = withItem(original(state).albums, payload);
    },
    albumDeleted(state, { payload: id }: PayloadAction<string>) {
      state.albums = state.albums.filter(album => album.id !== id);
    },
  },
  selectors: {
    selectPhotos: state => state.photos,
    selectPhoto: createSelector(
      (state: LibraryState) => state.photos,
      (_state: LibraryState, id: string) => id,
      (photos, id) => photos.find(photo => photo.id === id),
    ),
    selectAlbums: state => state.albums,
    selectAlbum: (state, id: string | null | undefined) =>
      state.albums.find(album => album.id === id),
    /** In the order they were taken. */
    selectShots: (state, albumId: string) => selectShotsByAlbum(state).get(albumId) ?? NO_SHOTS,
    selectBytesUsed: createSelector(
      (state: LibraryState) => state.photos,
      photos => photos.reduce((sum, photo) => sum + photo.sizeBytes, 0),
    ),
  },
});

export const {
  albumChanged,
  albumDeleted,
  libraryFailed,
  libraryOpened,
  newestListed,
  photoRenamed,
  photosDeleted,
  photoStored,
} = librarySlice.actions;

export const {
  selectAlbum,
  selectAlbums,
  selectBytesUsed,
  selectPhoto,
  selectPhotos,
  selectShots,
} = librarySlice.selectors;
