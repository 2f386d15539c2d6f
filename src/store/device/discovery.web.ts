import type { Discovery } from '../camera/model/adapters';
import type { AnnouncedService } from '../camera/model/cameras';

/** A page cannot hear mDNS, so the preview's server says what it offers. */
export const discovery: Discovery = {
  async scan(onFound) {
    const services: AnnouncedService[] = await (await fetch('/preview/services')).json();
    services.forEach(onFound);
  },
};
