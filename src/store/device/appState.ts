import { AppState, Platform } from 'react-native';
import type { System } from '../model/adapters';

const isInBackground = () => AppState.currentState === 'background';

function onChange(toBackground: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if ((state === 'background') === toBackground) {
      listener();
    }
  });
  return () => subscription.remove();
}

let ownSheets = 0;

/** Android reports `background` under a share sheet or a sign-in, though nobody has left the app. */
export async function underOwnSheet<T>(open: () => Promise<T>): Promise<T> {
  ownSheets++;
  try {
    return await open();
  } finally {
    ownSheets--;
  }
}

/** iOS is `inactive` under a prompt or Control Centre, and the picture should go on there. */
export const appState: Pick<System, 'isInBackground' | 'onForeground' | 'onLeave'> = {
  isInBackground,
  onForeground: listener => onChange(false, listener),
  onLeave: listener =>
    onChange(true, () => {
      if (Platform.OS !== 'android' || ownSheets === 0) {
        listener();
      }
    }),
};
