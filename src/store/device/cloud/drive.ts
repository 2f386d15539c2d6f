import { nanoid } from '@reduxjs/toolkit';
import type { AxiosResponse } from 'axios';
import * as v from 'valibot';
import type { OutgoingFile } from '../../library/model/adapters';
import type { Device } from '../../types';
import {
  CloudError,
  signedOut,
  type CloudClient,
  type Upload,
  type Uploader,
} from '../../uploads/model/adapters';
import { Api, onlyOf, uncancelled, type Credentials, type Request } from './Api';
import { googleCredentials } from './google';
import type { CloudHosts } from './hosts';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';
const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const MAX_MULTIPART_BYTES = 5_000_000;
const IDS_AT_ONCE = 100;

const JSON_TYPE = 'application/json; charset=UTF-8';
const fields = 'id,name,trashed';

/** What Drive says of an id that it will not take, such as that of a file deleted for good. */
const SPENT_ID = ['invalid', 'fileIdNotUsable'];

const DriveFile = v.object({ id: v.string(), name: v.string(), trashed: v.optional(v.boolean()) });
const About = v.object({ user: v.object({ emailAddress: v.string() }) });
const Ids = v.object({ ids: v.array(v.string()) });
const Page = v.object({
  files: v.array(v.object({ id: v.string() })),
  nextPageToken: v.optional(v.string()),
});

const Failure = v.object({
  error: v.object({
    message: v.optional(v.string()),
    errors: v.optional(v.array(v.object({ reason: v.optional(v.string()) }))),
  }),
});

function errorOf({ data }: AxiosResponse<unknown>) {
  const error = v.is(Failure, data) ? data.error : undefined;
  return { reason: error?.errors?.[0]?.reason ?? '', message: error?.message };
}

const quoted = (text: string) => `'${text.replace(/[\\']/g, '\\$&')}'`;

function multipart(metadata: object, file: OutgoingFile): Pick<Request, 'headers' | 'body'> {
  const boundary = `doccam-${nanoid()}`;
  const part = (type: string) => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
  const head = `${part(JSON_TYPE)}${JSON.stringify(metadata)}\r\n${part(file.type)}`;
  return {
    body: { file, wrapping: { head, tail: `\r\n--${boundary}--` } },
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
  };
}

const succeeded = ({ status }: AxiosResponse) => status === 200 || status === 201;

function bodyOf<Body>(api: Api, response: AxiosResponse, schema: v.GenericSchema<Body>) {
  if (succeeded(response)) {
    return api.bodyOf(response, schema);
  }
  const { reason, message } = errorOf(response);
  switch (reason) {
    case 'storageQuotaExceeded':
      throw new CloudError('refused', `${api.name} is full.`);
    case 'insufficientPermissions':
      throw signedOut();
    default:
      throw api.failure(response, message, /^(user)?rateLimitExceeded$/i.test(reason));
  }
}

function createUploader(home: string, api: Api, credentials: Credentials): Uploader {
  const files = `${home}/drive/v3/files`;
  const send = (request: Request, signal: AbortSignal) => api.sendAs(credentials, request, signal);
  const folders = new Map<string, string>();
  let spareIds: string[] = [];

  async function findOrMakeFolder(name: string, signal: AbortSignal): Promise<string> {
    const q = `name=${quoted(name)} and mimeType=${quoted(FOLDER_TYPE)} and trashed=false`;
    let pageToken: string | undefined;
    do {
      const params = { q, pageToken, orderBy: 'createdTime', fields: 'nextPageToken,files(id)' };
      const page = bodyOf(api, await send({ url: files, params }, signal), Page);
      if (page.files[0]) {
        return page.files[0].id;
      }
      pageToken = page.nextPageToken;
    } while (pageToken);
    const data = { name, mimeType: FOLDER_TYPE };
    return bodyOf(api, await send({ method: 'POST', url: files, data }, signal), DriveFile).id;
  }

  async function newFileId(signal: AbortSignal): Promise<string> {
    if (spareIds.length === 0) {
      const request = { url: `${files}/generateIds`, params: { count: IDS_AT_ONCE } };
      spareIds = bodyOf(api, await send(request, signal), Ids).ids;
    }
    return spareIds.pop()!;
  }

  /** Makes a file, or with an id replaces that file's content. */
  async function transfer(metadata: object, { file, onProgress, signal }: Upload, id?: string) {
    const url = `${home}/upload/drive/v3/files`;
    const upload = id
      ? { method: 'PATCH', url: `${url}/${encodeURIComponent(id)}` }
      : { method: 'POST', url };
    if (file.size <= MAX_MULTIPART_BYTES) {
      const params = { uploadType: 'multipart', fields };
      return send({ ...upload, params, ...multipart(metadata, file), onProgress }, signal);
    }
    const params = { uploadType: 'resumable', fields };
    const headers = { 'Content-Type': JSON_TYPE, 'X-Upload-Content-Type': file.type };
    const session = await send({ ...upload, params, headers, data: metadata }, signal);
    if (!succeeded(session) || !session.headers.location) {
      return session;
    }
    const put = {
      method: 'PUT',
      url: String(session.headers.location),
      body: { file },
      onProgress,
    };
    return send({ ...put, headers: { 'Content-Type': file.type } }, signal);
  }

  /** Null if the file, or its folder, has been trashed or deleted. */
  async function store(knownId: string | undefined, parent: string, upload: Upload) {
    const id = knownId ?? (await newFileId(upload.signal));
    await upload.keep({ remoteId: id });
    let response = await transfer({ id, name: upload.file.name, parents: [parent] }, upload);
    if (response.status === 409) {
      // The id is taken, so an earlier try got through.
      const url = `${files}/${encodeURIComponent(id)}`;
      response = await send({ url, params: { fields } }, upload.signal);
      if (!upload.isUnchanged && succeeded(response) && !api.bodyOf(response, DriveFile).trashed) {
        response = await transfer({}, upload, id);
      }
    }
    const isSpent =
      knownId && response.status === 400 && SPENT_ID.includes(errorOf(response).reason);
    const file = isSpent || response.status === 404 ? null : bodyOf(api, response, DriveFile);
    return file?.trashed ? null : file;
  }

  return async upload => {
    const { folder, signal } = upload;
    for (const knownId of [upload.remoteId, undefined]) {
      const parent = folders.get(folder) ?? (await findOrMakeFolder(folder, signal));
      folders.set(folder, parent);
      const file = await store(knownId, parent, upload);
      if (file) {
        return { remoteId: file.id, remoteName: file.name };
      }
      folders.delete(folder);
    }
    throw new CloudError('temporary', `${api.name} lost the folder "${folder}".`);
  };
}

export function createDrive(
  host: CloudHosts['drive'],
  { clock, keychain }: Pick<Device, 'clock' | 'keychain'>,
): CloudClient {
  const api = new Api(host.name, host.api, clock);
  const credentials = googleCredentials(host, SCOPE, api, keychain);

  async function whoIsSignedIn(signal: AbortSignal): Promise<string> {
    const about = { url: `${host.api}/drive/v3/about`, params: { fields: 'user(emailAddress)' } };
    return bodyOf(api, await api.sendAs(credentials, about, signal), About).user.emailAddress;
  }

  return {
    name: host.name,
    isSetUp: host.clientId !== '',
    signIn: async () => ((await credentials.signIn()) ? whoIsSignedIn(uncancelled()) : null),
    signOut: credentials.signOut,
    newUploader: owner => createUploader(host.api, api, onlyOf(owner, credentials, whoIsSignedIn)),
  };
}
