import type { Discovery } from '../camera/model/adapters';
import type { AnnouncedService } from '../camera/model/cameras';
import { askPreview } from './preview.web';

/** A page cannot hear mDNS, so the preview's server says what it offers. */
export const discovery: Discovery = {
  async scan(onFound) {
    const services = await askPreview<AnnouncedService[]>('services');
    services.forEach(onFound);
  },
};
