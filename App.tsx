import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SecondTapCover } from './src/component/SecondTap';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStore } from './src/store/createStore';
import { createDevice } from './src/store/device';
import { CodecPages } from './src/store/device/codecPage/host';
import { ViewServicesContext } from './src/store/hooks';
import { launch } from './src/store/launch';
import { createSlots } from './src/store/lib/Slot';
import { Presentation } from './src/store/marks/model/stage/Presentation';

const device = createDevice();
const slots = createSlots();
const presentation = new Presentation(device.fonts);
const store = createStore(device, { slots, presentation });
const viewServices = { ...device, slots, presentation };

void store.dispatch(launch());

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <Provider store={store}>
          <ViewServicesContext value={viewServices}>
            <RootNavigator />
          </ViewServicesContext>
        </Provider>
        <SecondTapCover />
        <CodecPages />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
