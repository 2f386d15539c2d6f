import type * as Library from '@sayem314/react-native-keep-awake';

/** Calls are not counted: the last one wins. */
export const display = { awake: false };

export const activateKeepAwake: typeof Library.activateKeepAwake = () => {
  display.awake = true;
};

export const deactivateKeepAwake: typeof Library.deactivateKeepAwake = () => {
  display.awake = false;
};
