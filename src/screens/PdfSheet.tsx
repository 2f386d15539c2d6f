import { useMemo } from 'react';
import { Label } from '../component/Label';
import type { ScreenProps } from '../navigation/routes';
import { datedPdfName, pdfRefusal } from '../store/export/model/pdfRules';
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
  const name = useMemo(() => album?.title ?? datedPdfName(photos), [album, photos]);
  return (
    <FileSheet
      kind="PDF"
      title="PDF"
      suggestedName={name}
      refusal={pdfRefusal(photos.map(fileOf))}
      progressSteps={20}
      make={making => makePdf(photos, making)}
    >
      {() => <Label>{counted(photos.length, 'page')}</Label>}
    </FileSheet>
  );
}
