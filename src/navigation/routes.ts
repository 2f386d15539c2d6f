import type { StackScreenProps } from '@react-navigation/stack';

export type Routes = {
  /** Live View while there is a camera, and otherwise Camera Connect. */
  Camera: undefined;
  Gallery: undefined;
  PhotoViewer: { photoId: string };
  AnnotateCopy: { photoId: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
