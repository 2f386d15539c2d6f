import type { Clock } from '../../model/adapters';
import type { Cloud } from '../../model/cloud';
import { createDrive } from './drive';
import { createDropbox } from './dropbox';
import type { CloudHosts } from './hosts';

export const createCloud = (hosts: CloudHosts, clock: Clock): Cloud => ({
  drive: createDrive(hosts.drive, clock),
  dropbox: createDropbox(hosts.dropbox, clock),
});
