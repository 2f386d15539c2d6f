import NetInfo from '@react-native-community/netinfo';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { TEACHER } from '../../../preview/cloud/SignIns';
import { secrets } from '../../../testing/doubles/keychain';
import { signInSheet } from '../../../testing/doubles/signIn';
import { launch, savePhoto, setAppState } from '../../../testing/tablet';
import { breathe, eventually } from '../../../testing/time';
import { forEachProvider, signedIn } from '../../../testing/uploading';
import { REDIRECT_URI } from '../device/cloud/consent';
import { connectAccount, disconnectAccount, DISCONNECTED } from './accounts';

forEachProvider('%s', provider => {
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
    expect(secrets.size).toBe(provider === 'dropbox' ? 1 : 0);
  });

  test("Disconnect revokes and forgets, and no waiting job reaches the next person's account", async () => {
    const photos = [await savePhoto(app, 1), await savePhoto(app, 2)];
    app.cloud.faults.push('silence');
    await app.upload(photos);
    await eventually(() => expect(app.attempts()).toBe(1));

    expect(await app.dispatch(disconnectAccount(provider))).toBe(true);
    expect([app.remote.signIns.tokens, secrets.size, signInSheet.refreshToken]).toEqual([
      [],
      0,
      null,
    ]);
    const next = await app.restart();
    expect(next.account()).toBeUndefined();

    signInSheet.email = 'next@stand-in.test';
    for (const opened of [app, next]) {
      await opened.dispatch(connectAccount(provider));
      await opened.clock.advance(600_000);
      await opened.endsAs(DISCONNECTED, DISCONNECTED);
    }
    await app.holds();
  });

  test('Disconnect without internet forgets all the same, and says that it could not revoke', async () => {
    app.cloud.offline = true;
    expect(await app.dispatch(disconnectAccount(provider))).toBe(false);
    expect([(await app.restart()).account(), secrets.size, signInSheet.refreshToken]).toEqual([
      undefined,
      0,
      null,
    ]);
  });

  test('reconnecting as someone else does not send the jobs that were held', async () => {
    app.remote.signIns.revokeAll();
    await app.upload([await savePhoto(app, 1)]);
    await app.endsAs('Reconnect account');
    signInSheet.email = 'next@stand-in.test';
    await app.dispatch(connectAccount(provider));
    await breathe();
    expect(app.account().displayLabel).toBe('next@stand-in.test');
    await app.endsAs('Reconnect account');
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

test("a Google sign-in without Drive's box ticked is refused", async () => {
  const app = await signedIn('dropbox');
  signInSheet.answer = 'untick';
  await expect(app.dispatch(connectAccount('drive'))).rejects.toThrow('was not allowed');
  expect(signInSheet.refreshToken).toBeNull();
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
  await breathe();
  expect(fetch).not.toHaveBeenCalled();
});

test.each(['ios/DocCam/Info.plist', 'ios/add-google-scheme.sh', 'android/app/build.gradle'])(
  "%s registers the redirect's scheme",
  file => {
    const scheme = REDIRECT_URI.split(':')[0];
    expect(readFileSync(file, 'utf8')).toMatch(
      new RegExp(`(<string>|\\[\\\\"|RedirectScheme: ")${scheme}`),
    );
  },
);
