import type { CloudHosts } from './hosts';
import { askPreview } from '../preview.web';

/** The preview talks only to the stand-in that its server names. */
export const cloudHosts = await askPreview<CloudHosts>('cloud');
