import type { Device } from '../../lib/adapters';
import type { Cloud } from '../../uploads/model/cloud';
import { createDrive } from './drive';
import { createDropbox } from './dropbox';
import type { CloudHosts } from './hosts';

export const createCloud = (
  hosts: CloudHosts,
  device: Pick<Device, 'clock' | 'keychain'>,
): Cloud => ({
  drive: createDrive(hosts.drive, device),
  dropbox: createDropbox(hosts.dropbox, device),
});
