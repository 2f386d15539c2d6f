import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';
import { fileUrl, removeIfPresent } from '../nativePaths';

/** One name will do, as uploads run one at a time. */
const STAGED = `${CachesDirectoryPath}/upload`;

/** As a file: given bytes, React Native would encode them in JavaScript and stall Live View. */
export async function stageBody(bytes: Uint8Array) {
  await mkdir(CachesDirectoryPath);
  await writeFile(STAGED, fromByteArray(bytes), 'base64');
  return {
    data: { uri: fileUrl(STAGED) } as unknown,
    release: () => removeIfPresent(STAGED).catch(console.warn),
  };
}
