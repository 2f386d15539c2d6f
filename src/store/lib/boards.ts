/** A picture that can be cleaned and marked: the camera's, or the copy of a photo. */
export type BoardName = 'live' | 'copy';

export const BOARDS: BoardName[] = ['live', 'copy'];
