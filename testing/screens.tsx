// The tablet's screens over `launch`, for what a browser cannot show.
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { ViewServicesContext } from '../src/store/hooks';
import { launch, wirelessCamera, type TestDevice } from './tablet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

export const PATIENT = { timeout: 10_000 };

export async function open(device?: TestDevice) {
  const app = await launch({ device });
  await render(
    <GestureHandlerRootView>
      <Provider store={app}>
        <ViewServicesContext
          value={{ ...app.device, slots: app.slots, presentation: app.presentation }}
        >
          <RootNavigator />
        </ViewServicesContext>
      </Provider>
    </GestureHandlerRootView>,
  );
  return app;
}

export async function openLive() {
  const [app, camera] = await Promise.all([open(), wirelessCamera()]);
  await act(() => app.connect(camera.target));
  return { app, camera };
}

export async function press(...names: string[]): Promise<void> {
  for (const name of names) {
    await fireEvent.press((await screen.findAllByRole('button', { name }, PATIENT)).at(-1)!);
  }
}
