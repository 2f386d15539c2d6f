import { AppState } from 'react-native';
import type { System } from '../model/adapters';

/** iOS is `inactive` under a prompt or Control Centre, and the picture should go on there. */
export const appState: Pick<System, 'isInBackground' | 'onForeground'> = {
  isInBackground: () => AppState.currentState === 'background',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'background') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
