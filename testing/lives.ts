// One tablet, on which the app can be killed at any step and started again.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { standInHosts, type StandIn } from '../preview/cloud/standIn';
import { cameraLeft } from '../src/store/camera/connectionSlice';
import { createCloud } from '../src/store/device/cloud';
import type { Records } from '../src/store/lib/records';
import { faulty, type FaultPlan } from './faults';
import { launch, newDevice, testController } from './tablet';
import { eventually } from './time';

/** A line to the stand-in that can be cut, so that a dead app sends nothing more. */
async function lineTo(cloud: StandIn) {
  const sockets = new Set<Socket>();
  const server = createServer(near => {
    const far = connect(Number(new URL(cloud.url).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    cut: () => {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

/** Starts the app on what `records` and the disk hold. `plan` says which of its steps fails, and how. */
export async function startLife(cloud: StandIn, records: Records, time: number, plan: FaultPlan) {
  const line = await lineTo(cloud);
  testController().signal.addEventListener('abort', line.cut);
  const base = newDevice({ records });
  base.clock.moveDate(time);
  const how = { ...plan };
  const fault = faulty(base, how);
  fault.armed = true;

  let sending = 0;
  const clients = createCloud(standInHosts(line.url), fault.device);
  for (const client of Object.values(clients)) {
    const newUploader = client.newUploader.bind(client);
    client.newUploader = owner => {
      const uploader = newUploader(owner);
      return upload => {
        sending++;
        return uploader(upload).finally(() => sending--);
      };
    };
  }
  const app = await launch({ device: { ...fault.device, cloud: clients } });
  return Object.assign(app, {
    hasDied: () => how.dies && fault.steps >= how.target,
    async kill() {
      Object.assign(how, { target: 0, dies: true });
      line.cut();
      app.dispatch(cameraLeft());
      await eventually(() => expect(sending).toBe(0));
      await fault.idle();
    },
  });
}
