import type { Device } from '../../types';
import type { Cloud } from '../../uploads/model/adapters';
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
