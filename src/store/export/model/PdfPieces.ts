import {
  JpegEmbedder,
  PDFContext,
  PDFCrossRefSection,
  PDFHexString,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { paperFor } from './pdfRules';

/** Bytes, or whatever spells itself in PDF's syntax. */
type Part = Uint8Array | { toString(): string };

const bytesOf = (part: Part) =>
  part instanceof Uint8Array ? part : Uint8Array.from(part.toString(), sign => sign.charCodeAt(0));

/**
 * A PDF of JPEGs, as pieces to be joined in the order they are made. pdf-lib makes the objects, but its
 * own `save` would hold the file in memory twice and copy each picture byte by byte in JavaScript.
 * There is no date, author or random id in it, so the same pages and title give the same bytes.
 */
export class PdfPieces {
  private readonly context = PDFContext.create();
  private readonly tree = this.context.nextRef();
  private readonly pages: PDFRef[] = [];
  private readonly offsets: [PDFRef, number][] = [];
  private readonly waiting: Uint8Array[] = [];
  /** Of the file so far. */
  size = 0;

  constructor() {
    this.add(this.context.header, '\n');
  }

  async page(jpeg: Uint8Array): Promise<Uint8Array> {
    const { context } = this;
    const picture = await JpegEmbedder.for(jpeg);
    const { width, height } = paperFor(picture);
    const page = context.obj({
      Type: 'Page',
      Parent: this.tree,
      MediaBox: [0, 0, width, height],
      Resources: { XObject: { Picture: await picture.embedIntoContext(context) } },
      Contents: context.register(context.stream(`${width} 0 0 ${height} 0 0 cm /Picture Do`)),
    });
    this.pages.push(context.register(page));
    this.addObjects();
    return this.take();
  }

  end(title: string): Uint8Array {
    const { context, pages, tree } = this;
    context.assign(tree, context.obj({ Type: 'Pages', Kids: pages, Count: pages.length }));
    const Root = context.register(context.obj({ Type: 'Catalog', Pages: tree }));
    const Info = context.register(context.obj({ Title: PDFHexString.fromText(title) }));
    this.addObjects();

    const index = PDFCrossRefSection.create();
    this.offsets
      .sort(([a], [b]) => a.objectNumber - b.objectNumber)
      .forEach(([ref, offset]) => index.addEntry(ref, offset));
    const trailer = PDFTrailerDict.of(context.obj({ Size: this.offsets.length + 1, Root, Info }));
    this.add(index, trailer, '\n', PDFTrailer.forLastCrossRefSectionOffset(this.size), '\n');
    return this.take();
  }

  /** Moves every object out of the context, so that no picture is held for longer than its page. */
  private addObjects(): void {
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      this.offsets.push([ref, this.size]);
      this.add(`${ref.objectNumber} 0 obj\n`);
      if (object instanceof PDFRawStream) {
        object.updateDict();
        this.add(object.dict, '\nstream\n', object.contents, '\nendstream');
      } else {
        this.add(object);
      }
      this.add('\nendobj\n');
      this.context.delete(ref);
    }
  }

  private add(...parts: Part[]): void {
    for (const bytes of parts.map(bytesOf)) {
      this.waiting.push(bytes);
      this.size += bytes.length;
    }
  }

  private take(): Uint8Array {
    const piece = new Uint8Array(this.waiting.reduce((sum, { length }) => sum + length, 0));
    let at = 0;
    for (const bytes of this.waiting.splice(0)) {
      piece.set(bytes, at);
      at += bytes.length;
    }
    return piece;
  }
}
