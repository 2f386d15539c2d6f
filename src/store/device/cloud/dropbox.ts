import type { AxiosResponse } from 'axios';
import type { Clock } from '../../model/adapters';
import { CloudError, type CloudClient, type Upload } from '../../model/cloud';
import { Api, uncancelled } from './Api';
import type { CloudHosts } from './hosts';
import { callWithoutArguments, oauthCredentials } from './oauth';

/** The second is to show whose account it is. */
const SCOPES = ['files.content.write', 'account_info.read'];

/** One step of a path. Dropbox has refused emoji, and drops a last space or dot. */
const safeName = (text: string) =>
  text.replace(/[/\\\p{Cc}\p{Cs}\u{10000}-\u{10ffff}]/gu, '_').replace(/[. ]$/, '_');

/** A header is ASCII. */
const headerJson = (value: object) =>
  JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const summaryOf = (response: AxiosResponse): string =>
  Object(response.data).error_summary ?? (response.status === 400 ? String(response.data) : '');

export function createDropbox(host: CloudHosts['dropbox'], clock: Clock): CloudClient {
  const api = new Api(host.name, host.content, clock);
  const app = {
    authorizeUrl: `${host.www}/oauth2/authorize`,
    tokenUrl: `${host.api}/oauth2/token`,
    revokeUrl: `${host.api}/2/auth/token/revoke`,
    clientId: host.clientId,
    scopes: SCOPES,
  };
  const credentials = oauthCredentials('dropbox', app, api);

  function bodyOf<Body>(response: AxiosResponse<Body>): Body {
    if (response.status === 200) {
      return response.data;
    }
    const summary = summaryOf(response);
    if (summary.includes('insufficient_space')) {
      throw new CloudError('refused', `${host.name} is full.`);
    }
    if (/malformed_path|disallowed_name/.test(summary)) {
      throw new CloudError('refused', `${host.name} does not allow this title or folder name.`);
    }
    throw api.failure(response, summary || undefined);
  }

  function add(name: string, autorename: boolean, { folder, jpeg, onProgress, signal }: Upload) {
    const path = `/${safeName(folder)}/${safeName(`${name}.jpg`)}`;
    const request = {
      method: 'POST',
      url: `${host.content}/2/files/upload`,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Dropbox-API-Arg': headerJson({ path, mode: 'add', autorename }),
      },
      bytes: jpeg,
      onProgress,
    };
    return api.sendAs(credentials, request, signal);
  }

  /**
   * Adding the same bytes at the same path writes nothing, so a repeat is safe. Dropbox's own
   * renaming would pick a new path at each repeat, so a taken name gets an ending from the photo.
   */
  async function upload(file: Upload): Promise<string> {
    const first = await add(file.title, false, file);
    const isTaken =
      first.status === 200
        ? file.isAnothers(first.data.id)
        : /conflict\/(file|folder)(\/|$)/.test(summaryOf(first));
    const ending = file.photoId.slice(-8);
    return bodyOf(isTaken ? await add(`${file.title} (${ending})`, true, file) : first).id;
  }

  return {
    name: host.name,
    isSetUp: host.clientId !== '',
    signOut: credentials.signOut,
    newUploader: () => upload,

    async signIn() {
      if (!(await credentials.signIn())) {
        return null;
      }
      const request = callWithoutArguments(`${host.api}/2/users/get_current_account`);
      return bodyOf(await api.sendAs(credentials, request, uncancelled())).email;
    },
  };
}
