import { act, screen } from '@testing-library/react-native';
import { openLive, press } from '../../testing/screens';
import { savePhoto } from '../../testing/tablet';
import { eventually } from '../../testing/time';
import { edited } from '../store/board/boardSlice';
import { selectMarks } from '../store/board/selectors';
import { startTimeLapse } from '../store/timelapse/run';

const mockFault = { on: false };

jest.mock('../component/marks/MarkTools', () => ({
  MarkTools() {
    if (mockFault.on) {
      throw new Error('The tools broke.');
    }
    return null;
  },
}));

const dot = { id: 'dot', tool: 'pen', color: '#000000', size: 0.05, points: [{ x: 0.5, y: 0.5 }] };

async function breakBy(app, board) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockFault.on = true;
  await act(async () => app.dispatch(edited({ board, edit: { kind: 'put', mark: dot } })));
  mockFault.on = false;
}

test('when Live View throws, the camera, a time lapse and the marks carry on', async () => {
  const { app, camera } = await openLive();
  await act(() => app.dispatch(startTimeLapse({ intervalSec: 2, plannedShots: 5 })));
  await press('Annotate');
  await breakBy(app, 'live');
  expect(screen.getByText(/could not be shown.*The tools broke/)).toBeTruthy();

  await act(async () => {
    camera.send(2);
    await app.shows(2);
    await app.clock.advance(2000);
    await eventually(() => expect(app.photos()).toHaveLength(2));
  });
  await press('Try again');
  expect(screen.getByText('Connected')).toBeTruthy();
  expect(selectMarks(app.getState(), 'live')).toEqual([dot]);
});

test("a copy's marks outlast its screen's failure, and go when they are discarded", async () => {
  const { app } = await openLive();
  const photo = await act(() => savePhoto(app, 1));
  await press('Gallery', photo.title, 'Annotate');
  await breakBy(app, 'gallery');
  await press('Back', 'Annotate');
  expect(selectMarks(app.getState(), 'gallery')).toEqual([dot]);

  await press('Back', 'Discard');
  expect(selectMarks(app.getState(), 'gallery')).toEqual([]);
});
