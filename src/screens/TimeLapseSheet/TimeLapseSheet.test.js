import { act, fireEvent, screen } from '@testing-library/react-native';
import { tabletDisk } from '../../../testing/doubles/fs';
import { openLive, PATIENT, press } from '../../../testing/screens';
import { eventually } from '../../../testing/time';
import { cleanSwitched, cornersPlaced } from '../../store/board/boardSlice';
import { measureRoom } from '../../store/timelapse/room';
import { startTimeLapse } from '../../store/timelapse/run';

const RESERVE = 50 * 1024 * 1024;

const says = text => screen.findByText(text, {}, PATIENT);

async function type(values) {
  for (const [name, text] of Object.entries(values)) {
    await fireEvent.changeText(screen.getAllByLabelText(name).at(-1), text);
  }
}

test('the count and the end follow the typing and the clock', async () => {
  const { app } = await openLive();
  await press('Time Lapse');
  await type({ Interval: '60', 'Shot count': '11' });
  await says('11 shots, ends at 09:24');
  app.clock.moveDate((14 * 60 + 40) * 60_000);
  await says('11 shots, ends tomorrow at 00:04');
  await type({ Interval: '3600', 'Shot count': '49' });
  await says('49 shots, ends Thu 7 Jan at 23:54');
  await type({ 'Shot count': '' });
  expect(await says('No plan yet')).toBeTruthy();
});

test('a plan that will not fit says how many shots would', async () => {
  const { app } = await openLive();
  const { shotBytes } = await app.dispatch(measureRoom());
  tabletDisk.freeSpace = RESERVE + 43 * shotBytes - 1;
  await press('Time Lapse');
  await says(/^Needs about .*, but only about 42 shots will fit\.$/);
  await type({ 'Shot count': '42' });
  expect(await says(/^Needs about \d+ KB\.$/)).toBeTruthy();
});

test.each([false, true])('the estimate is what a shot stores (Clean page: %s)', async clean => {
  const { app } = await openLive();
  const placed = [0.1, 0.9, 0.9, 0.1].map((x, i) => ({ x, y: i < 2 ? 0.1 : 0.9 }));
  await act(async () => {
    if (clean) {
      app.dispatch(cleanSwitched({ board: 'live', clean }));
      app.dispatch(cornersPlaced({ board: 'live', placed }));
    }
    const write = jest.spyOn(app.device.files, 'write');
    const { shotBytes } = await app.dispatch(measureRoom());
    expect(write).not.toHaveBeenCalled();
    await app.dispatch(startTimeLapse({ intervalSec: 60, plannedShots: 2 }));
    await eventually(() => expect(app.photos()).toHaveLength(1));
    const sizes = write.mock.calls.map(([, bytes]) => bytes.length);
    expect([sizes.length, sizes.reduce((a, b) => a + b)]).toEqual([clean ? 3 : 2, shotBytes]);
  });
});
