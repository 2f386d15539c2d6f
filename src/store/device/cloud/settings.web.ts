import type { CloudHosts } from './hosts';

/** The preview talks only to the stand-in that its server names. */
export const cloudHosts: CloudHosts = await (await fetch('/preview/cloud')).json();
