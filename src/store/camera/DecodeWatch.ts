import type { SkImage } from '@shopify/react-native-skia';
import type { Offer } from '../lib/Slot';
import type { Services } from '../types';

/** While Live View is frozen or covered, a frame is decoded this often, only to see that it can be. */
const SAMPLE_MS = 1000;

/** Offers a camera's frames to the slot, and knows whether they decode. */
export class DecodeWatch {
  /** What became of the last frame that was tried. Null before the first. */
  decodes: boolean | null = null;
  /** While a frame is decoded for the watch's own sake. */
  sampling: Promise<unknown> | null = null;
  private triedAt = 0;

  /** `onPicture` is called for the first frame that decodes, and the first after one that did not. */
  constructor(
    private readonly services: Pick<Services, 'clock' | 'frames'>,
    private readonly onPicture: () => void,
  ) {}

  offer(frame: Offer<SkImage>): void {
    const { clock, frames } = this.services;
    void frames.offer({ ...frame, make: () => this.make(frame) });
    if (!this.decodes || clock.elapsed() - this.triedAt >= SAMPLE_MS) {
      this.sampling ??= frames.tryNewest().then(() => (this.sampling = null));
    }
  }

  private async make(frame: Offer<SkImage>): Promise<SkImage | null> {
    this.triedAt = this.services.clock.elapsed();
    let image = null;
    try {
      image = await frame.make();
      return image;
    } finally {
      const isNews = image !== null && !this.decodes;
      this.decodes = image !== null;
      if (isNews) {
        this.onPicture();
      }
    }
  }
}
