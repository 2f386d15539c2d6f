import { Label } from '../component/Label';
import type { ScreenProps } from '../navigation/routes';
import { bytesIn, datedPdfName, megabytes, pdfRefusal } from '../store/export/model/pdfRules';
import { makePdf } from '../store/export/pdf';
import { useAppSelector } from '../store/hooks';
import { selectAlbum } from '../store/library/librarySlice';
import { fileOf } from '../store/library/model/photo';
import { FileSheet } from './shared/FileSheet';
import { useSubjectPhotos } from './shared/useSubjectPhotos';
import { counted } from './shared/words';

export function PdfSheet({ route: { params: subject } }: ScreenProps<'PdfSheet'>) {
  const photos = useSubjectPhotos(subject);
  const album = useAppSelector(state =>
    selectAlbum(state, 'albumId' in subject ? subject.albumId : null),
  );
  const pages = photos.map(fileOf);
  return (
    <FileSheet
      kind="PDF"
      suggestedName={album?.title ?? datedPdfName(photos[0]?.createdAt)}
      refusal={pdfRefusal(pages)}
      make={making => makePdf(photos, making)}
    >
      <Label>{`${counted(pages.length, 'page')}, ${megabytes(bytesIn(pages))} MB`}</Label>
    </FileSheet>
  );
}
