import NetInfo from '@react-native-community/netinfo';
import { DeviceEventEmitter, Platform } from 'react-native';
import { TEACHER } from '../../../preview/cloud/SignIns';
import { secrets } from '../../../testing/doubles/keychain';
import { signInSheet } from '../../../testing/doubles/signIn';
import { settled } from '../../../testing/inFlight';
import { launch, savePhoto, setAppState } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { forEachProvider, OTHER, signedIn } from '../../../testing/uploading';
import { connectAccount, disconnectAccount } from './accounts';
import { cancelJobs, retryJobs } from './jobs';

forEachProvider('%s', (provider, os) => {
  let app;

  beforeEach(async () => {
    app = await signedIn(provider);
  });

  test('an account is listed by its address, and works after a restart', async () => {
    const next = await app.restart();
    expect(next.account()).toMatchObject({ id: provider, displayLabel: TEACHER });
    await next.upload([await savePhoto(next, 1)]);
    await next.endsAs('done');
  });

  test('no token is in Redux, the records or a log, even after failures', async () => {
    const logs = ['log', 'warn', 'error'].map(level => jest.spyOn(console, level));
    const states = [];
    app.subscribe(() => states.push(app.getState()));
    app.cloud.faults.push('stored-dropped', '503');
    await app.upload([await savePhoto(app, 1)]);
    await app.sleeps(2000);
    await app.endsAs(expect.stringContaining('503'));

    const { records } = app.device;
    const kept = JSON.stringify([
      states,
      await records.getMany(await records.getAllKeys()),
      logs.map(log => log.mock.calls),
    ]);
    expect(app.remote.signIns.tokens.length).toBeGreaterThan(1);
    expect(app.remote.signIns.tokens.filter(token => kept.includes(token))).toEqual([]);
    expect(secrets.size).toBe(provider === 'drive' && os === 'android' ? 0 : 1);
  });

  const owners = () => app.remote.files.map(file => file.owner);

  test('Disconnect forgets the sign-in here, and leaves it working on her other tablets', async () => {
    const elsewhere = app.remote.signIns.grant(TEACHER, []);
    expect(await app.dispatch(disconnectAccount(provider))).toBe(true);
    expect([(await app.restart()).account(), secrets.size, signInSheet.refreshToken]).toEqual([
      undefined,
      0,
      null,
    ]);
    expect(app.remote.signIns.tokens).toContain(elsewhere);
    // Only Dropbox can revoke one sign-in alone.
    expect(app.remote.signIns.tokens.length === 1).toBe(provider === 'dropbox');
  });

  test('Disconnect without internet forgets all the same, and says if it could not revoke', async () => {
    app.cloud.offline = true;
    expect(await app.dispatch(disconnectAccount(provider))).toBe(provider === 'drive');
    expect([(await app.restart()).account(), secrets.size, signInSheet.refreshToken]).toEqual([
      undefined,
      0,
      null,
    ]);
  });

  test('the next person is not let in as the last one', async () => {
    await app.handOver(OTHER);
    expect(app.account().displayLabel).toBe(OTHER);
  });

  test("the next person neither sees nor sends a job, which goes on at its owner's return", async () => {
    const photos = [await savePhoto(app, 1), await savePhoto(app, 2)];
    app.cloud.faults.push('full', 'silence');
    await app.upload(photos);
    await eventually(() => expect(app.attempts()).toBe(2));
    const hers = app.jobs();

    await app.handOver(OTHER);
    await app.dispatch(retryJobs(hers));
    await app.dispatch(cancelJobs(hers));
    const next = await app.restart();
    expect([app.jobs(), next.jobs()]).toEqual([[], []]);
    await next.upload([await savePhoto(next, 3)]);
    await next.endsAs('done');
    expect(owners()).toEqual([OTHER]);

    await next.handOver(TEACHER);
    await next.endsAs(expect.stringContaining('is full'), 'done');
    expect(owners()).toEqual([OTHER, TEACHER]);
  });

  test("jobs held for an expired sign-in are not sent at someone else's reconnecting", async () => {
    app.remote.signIns.revokeAll();
    await app.upload([await savePhoto(app, 1)]);
    await app.endsAs('Reconnect account');
    signInSheet.email = OTHER;
    await app.dispatch(connectAccount(provider));
    app.remote.signIns.revokeAll();
    const his = await savePhoto(app, 2);
    await app.upload([his]);
    await app.endsAs('Reconnect account');
    await app.dispatch(connectAccount(provider));
    await app.endsAs('done');
    await app.holds(his);
  });

  test('a sign-in that was stored without its account sends nothing of the last account', async () => {
    signInSheet.email = OTHER;
    await app.device.cloud[provider].signIn();
    const next = await app.restart();
    await next.upload([await savePhoto(next, 1)]);
    await next.endsAs('Reconnect account');
    await next.holds();
  });

  test('one photo for two people, and for the first again, is one file for each', async () => {
    const photo = await savePhoto(app, 1);
    for (const email of [TEACHER, OTHER, TEACHER]) {
      await app.handOver(email);
      await app.upload([photo]);
      await app.endsAs('done');
    }
    expect(owners()).toEqual([TEACHER, OTHER]);
  });

  test('without internet, a sign-in is not taken to be revoked', async () => {
    app.remote.signIns.expireAll();
    signInSheet.cachedToken = null;
    const next = await app.restart();
    next.cloud.offline = true;
    await next.upload([await savePhoto(next, 1)]);
    await eventually(() => expect(next.holdup()).toBe('offline'));
    expect(next.account().expired).toBeUndefined();
  });

  test('a cancelled sign-in is no error, and one without internet names its cause', async () => {
    await app.dispatch(disconnectAccount(provider));
    signInSheet.answer = 'cancel';
    expect(await app.dispatch(connectAccount(provider))).toBe(false);
    signInSheet.answer = 'allow';
    app.cloud.offline = true;
    await expect(app.dispatch(connectAccount(provider))).rejects.toThrow(
      /cannot be reached|Network/,
    );
    expect(app.account()).toBeUndefined();
  });

  test("Android's background under the sign-in is not leaving the app", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const left = jest.fn();
    const unlisten = app.device.system.onLeave(left);
    signInSheet.meanwhile = () => setAppState('background');
    await app.dispatch(connectAccount(provider));
    expect(left).not.toHaveBeenCalled();
    setAppState('background');
    expect(left).toHaveBeenCalledTimes(1);
    unlisten();
  });
});

test('on Android, consent that is asked anew and declined is asked once, not for each photo', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const app = await signedIn('drive');
  const left = jest.fn();
  const unlisten = app.device.system.onLeave(left);
  signInSheet.meanwhile = () => setAppState('background');
  app.remote.signIns.revokeAll();
  await app.upload([await savePhoto(app, 1), await savePhoto(app, 2)]);
  await app.endsAs('Reconnect account', 'Reconnect account');
  expect([signInSheet.consentsAsked, left.mock.calls]).toEqual([1, []]);
  unlisten();
});

test.each(['ios', 'android'])("on %s, a sign-in without Drive's box is refused", async os => {
  jest.replaceProperty(Platform, 'OS', os);
  const app = await signedIn('dropbox');
  signInSheet.answer = 'untick';
  await expect(app.dispatch(connectAccount('drive'))).rejects.toThrow('was not allowed');
  expect([signInSheet.refreshToken, secrets.size]).toEqual([null, 1]);
});

test('without client ids neither provider is set up', async () => {
  const { drive, dropbox } = (await launch()).device.cloud;
  expect([drive.isSetUp, dropbox.isSetUp]).toEqual([false, false]);
});

test('NetInfo calls no host of its own', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No'));
  await launch();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
  expect((await NetInfo.fetch()).isConnected).toBe(true);
  await settled();
  expect(fetch).not.toHaveBeenCalled();
});
