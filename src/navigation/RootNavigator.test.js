// What only a tablet's screens do. Everything they share with the browser is tested there.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Linking, Platform } from 'react-native';
import { display } from '../../testing/doubles/keepAwake';
import { usb } from '../../testing/doubles/visionCamera';
import { settled } from '../../testing/inFlight';
import { open, openLive, PATIENT, press } from '../../testing/screens';
import { savePhoto, wirelessCamera } from '../../testing/tablet';
import { eventually } from '../../testing/time';

test('a refused camera permission is explained, with a link to Settings', async () => {
  usb.devices = [{ id: 'usb', localizedName: 'Doc cam', position: 'external' }];
  usb.grants = false;
  await open();
  await press('Connect');
  await press('Open Settings');
  expect(screen.getByText('Camera access is off')).toBeTruthy();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('iOS announces Frozen, Saved and Reconnecting, and the screen stays awake', async () => {
  const { app, camera } = await openLive();
  await press('Freeze');
  await act(async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Capture' }));
    await eventually(() => expect(app.photos()).toHaveLength(1));
  });
  camera.mode = 'silent';
  camera.drop();
  await screen.findByText('Reconnecting', {}, PATIENT);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    expect.arrayContaining(['Frozen', 'Saved', 'Reconnecting']),
  );
  expect(display.awake).toBe(true);
});

test("Android's Back leaves Live View for Camera Connect", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const [app, camera] = await Promise.all([open(), wirelessCamera()]);
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  await act(() => app.connect(camera.target));
  const [, onBack] = listen.mock.calls.at(-1);
  await act(async () => expect(onBack()).toBe(true));
  expect(screen.getByText('Connect a camera')).toBeTruthy();
  expect(display.awake).toBe(false);
});

test("Android's Back closes a copy's Corners, and stays on the copy", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const app = await open();
  const photo = await act(() => savePhoto(app, 1));
  await press('Open Gallery', photo.title);
  await act(settled);
  await press('Annotate');
  await act(settled);
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  await press('Corners');
  await act(settled);
  expect(screen.getByText('Drag the corners')).toBeTruthy();
  const [, onBack] = listen.mock.calls.at(-1);
  await act(async () => expect(onBack()).toBe(true));
  await act(settled);
  expect(screen.queryByText('Drag the corners')).toBeNull();
  expect(screen.getByText(`Copy of ${photo.title}`)).toBeTruthy();
});
