import { Linking } from 'react-native';
import { display } from '../../../testing/doubles/keepAwake';
import { system } from './system';

test('keeps the screen awake until everyone has let go', () => {
  const [first, second] = [system.keepAwake(), system.keepAwake()];
  first();
  expect(display.awake).toBe(true);
  second();
  expect(display.awake).toBe(false);
});

test("opens the app's settings", () => {
  system.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
