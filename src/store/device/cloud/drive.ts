import { nanoid } from '@reduxjs/toolkit';
import type { AxiosResponse } from 'axios';
import type { Clock } from '../../model/adapters';
import { CloudError, type CloudClient, type Upload } from '../../model/cloud';
import { Api, signedOut, uncancelled, type Request } from './Api';
import { googleCredentials } from './google';
import type { CloudHosts } from './hosts';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';
const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const MAX_MULTIPART_BYTES = 5_000_000;
const IDS_AT_ONCE = 100;

const JSON_TYPE = 'application/json; charset=UTF-8';
const fields = 'id,trashed';

interface DriveFile {
  id: string;
  trashed: boolean;
}

const quoted = (text: string) => `'${text.replace(/[\\']/g, '\\$&')}'`;

function multipart(metadata: object, jpeg: Uint8Array): Pick<Request, 'headers' | 'bytes'> {
  const boundary = `doccam-${nanoid()}`;
  const part = (type: string) => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `${part(JSON_TYPE)}${JSON.stringify(metadata)}\r\n${part('image/jpeg')}`,
  );
  const tail = encoder.encode(`\r\n--${boundary}--`);
  const bytes = new Uint8Array(head.length + jpeg.length + tail.length);
  bytes.set(head);
  bytes.set(jpeg, head.length);
  bytes.set(tail, head.length + jpeg.length);
  return { bytes, headers: { 'Content-Type': `multipart/related; boundary=${boundary}` } };
}

export function createDrive(host: CloudHosts['drive'], clock: Clock): CloudClient {
  const api = new Api(host.name, host.api, clock);
  const credentials = googleCredentials(host, SCOPE, api);
  const files = `${host.api}/drive/v3/files`;
  const send = (request: Request, signal: AbortSignal) => api.sendAs(credentials, request, signal);

  function bodyOf<Body>(response: AxiosResponse<Body>): Body {
    if (response.status === 200) {
      return response.data;
    }
    const { errors, message } = Object(Object(response.data).error);
    switch (errors?.[0]?.reason) {
      case 'storageQuotaExceeded':
        throw new CloudError('refused', `${host.name} is full.`);
      case 'insufficientPermissions':
        throw signedOut();
      case 'rateLimitExceeded':
      case 'userRateLimitExceeded':
        throw api.failure(response, message, true);
      default:
        throw api.failure(response, message);
    }
  }

  async function findOrMakeFolder(name: string, signal: AbortSignal): Promise<string> {
    const q = `name=${quoted(name)} and mimeType=${quoted(FOLDER_TYPE)} and trashed=false`;
    let pageToken: string | undefined;
    do {
      const params = { q, pageToken, orderBy: 'createdTime', fields: 'nextPageToken,files(id)' };
      const page = bodyOf(await send({ url: files, params }, signal));
      if (page.files.length > 0) {
        return page.files[0].id;
      }
      pageToken = page.nextPageToken;
    } while (pageToken);
    const data = { name, mimeType: FOLDER_TYPE };
    return bodyOf(await send({ method: 'POST', url: files, data }, signal)).id;
  }

  async function transfer(metadata: object, { jpeg, onProgress, signal }: Upload) {
    const upload = { method: 'POST', url: `${host.api}/upload/drive/v3/files` };
    if (jpeg.length <= MAX_MULTIPART_BYTES) {
      const params = { uploadType: 'multipart', fields };
      return send({ ...upload, params, ...multipart(metadata, jpeg), onProgress }, signal);
    }
    const params = { uploadType: 'resumable', fields };
    const headers = { 'Content-Type': JSON_TYPE, 'X-Upload-Content-Type': 'image/jpeg' };
    const session = await send({ ...upload, params, headers, data: metadata }, signal);
    if (session.status !== 200) {
      return session;
    }
    const put = { method: 'PUT', url: session.headers.location, bytes: jpeg, onProgress };
    return send({ ...put, headers: { 'Content-Type': 'image/jpeg' } }, signal);
  }

  /** Null if the file, or its folder, has been trashed or deleted. */
  async function store(id: string, parent: string, upload: Upload): Promise<DriveFile | null> {
    let response = await transfer({ id, name: `${upload.title}.jpg`, parents: [parent] }, upload);
    if (response.status === 409) {
      // The id is taken, so an earlier try got through.
      const url = `${files}/${encodeURIComponent(id)}`;
      response = await send({ url, params: { fields } }, upload.signal);
    }
    const file = response.status === 404 ? null : bodyOf<DriveFile>(response);
    return file?.trashed ? null : file;
  }

  return {
    name: host.name,
    isSetUp: host.clientId !== '',
    signOut: credentials.signOut,

    async signIn() {
      if (!(await credentials.signIn())) {
        return null;
      }
      const about = { url: `${host.api}/drive/v3/about`, params: { fields: 'user(emailAddress)' } };
      return bodyOf(await send(about, uncancelled())).user.emailAddress;
    },

    newUploader() {
      const folders = new Map<string, string>();
      let spareIds: string[] = [];

      async function reserveId({ keepId, signal }: Upload): Promise<string> {
        if (spareIds.length === 0) {
          const request = { url: `${files}/generateIds`, params: { count: IDS_AT_ONCE } };
          spareIds = bodyOf(await send(request, signal)).ids;
        }
        const id = spareIds.pop()!;
        await keepId(id);
        return id;
      }

      return async upload => {
        const { folder, signal } = upload;
        for (const knownId of [upload.remoteId, undefined]) {
          const parent = folders.get(folder) ?? (await findOrMakeFolder(folder, signal));
          folders.set(folder, parent);
          const file = await store(knownId ?? (await reserveId(upload)), parent, upload);
          if (file) {
            return file.id;
          }
          folders.delete(folder);
        }
        throw new CloudError('temporary', `${host.name} lost the folder "${folder}".`);
      };
    },
  };
}
