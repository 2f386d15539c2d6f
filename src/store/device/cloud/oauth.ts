import * as v from 'valibot';
import type { Keychain } from '../../lib/keychain';
import type { Provider } from '../../uploads/model/account';
import { CloudError, signedOut } from '../../uploads/model/adapters';
import { notAllowed, uncancelled, type Api, type Credentials } from './Api';
import { askConsent } from './consent';
import type { OAuthApp } from './hosts';

const Grant = v.object({
  access_token: v.string(),
  /** Only at a sign-in. */
  refresh_token: v.optional(v.string()),
  scope: v.optional(v.string()),
});

const Failure = v.fallback(
  v.object({ error: v.optional(v.string()), error_description: v.optional(v.string()) }),
  {},
);

/** OAuth with PKCE and no client secret. The refresh token is in the keychain, the other in memory. */
export function oauthCredentials(
  provider: Provider,
  app: OAuthApp,
  api: Api,
  keychain: Keychain,
): Credentials {
  let accessToken: string | null = null;

  async function grant(form: Record<string, string>, signal: AbortSignal) {
    const response = await api.send(
      {
        method: 'POST',
        url: app.tokenUrl,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: { ...form, client_id: app.clientId },
      },
      signal,
    );
    if (response.status === 200) {
      return api.bodyOf(response, Grant);
    }
    const { error, error_description: detail } = v.parse(Failure, response.data);
    throw error === 'invalid_grant' && form.refresh_token
      ? signedOut()
      : api.failure(response, detail ?? error);
  }

  async function refresh(refreshToken: string | null, signal: AbortSignal): Promise<string> {
    if (!refreshToken) {
      throw signedOut();
    }
    const form = { grant_type: 'refresh_token', refresh_token: refreshToken };
    return (await grant(form, signal)).access_token;
  }

  async function revoke(url: string, refreshToken: string | null): Promise<boolean> {
    try {
      const headers = { Authorization: `Bearer ${await refresh(refreshToken, uncancelled())}` };
      return (await api.send(callWithoutArguments(url, headers), uncancelled())).status === 200;
    } catch (error) {
      return error instanceof CloudError && error.trouble === 'signed-out';
    }
  }

  return {
    async signIn() {
      const consent = await askConsent(app);
      if (consent) {
        const tokens = await grant({ grant_type: 'authorization_code', ...consent }, uncancelled());
        if (app.scopes.some(scope => tokens.scope?.split(' ').includes(scope) === false)) {
          throw notAllowed(api);
        }
        await keychain.write(provider, tokens.refresh_token!);
        accessToken = tokens.access_token;
      }
      return consent !== null;
    },

    token: async signal => (accessToken ??= await refresh(await keychain.read(provider), signal)),

    async discard() {
      accessToken = null;
    },

    async signOut() {
      // Forgotten first: revoking may take long, and the next teacher may sign in meanwhile.
      accessToken = null;
      const refreshToken = await keychain.read(provider).finally(() => keychain.remove(provider));
      return !app.revokeUrl || revoke(app.revokeUrl, refreshToken);
    },
  };
}

/** Android sends no POST without a Content-Type, and Dropbox then wants JSON's null. */
export const callWithoutArguments = (url: string, headers?: Record<string, string>) => ({
  method: 'POST',
  url,
  headers: { ...headers, 'Content-Type': 'application/json' },
  data: 'null',
});
