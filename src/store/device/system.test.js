import { Linking } from 'react-native';
import { display } from '../../../testing/doubles/keepAwake';
import { system } from './system';

test('keeps the screen awake until told otherwise', () => {
  system.keepAwake(true);
  expect(display.awake).toBe(true);
  system.keepAwake(false);
  expect(display.awake).toBe(false);
});

test("opens the app's settings", () => {
  system.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
