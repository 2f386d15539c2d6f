import type { Provider } from '../../model/cloud';
import { signedOut, uncancelled, type Api, type Credentials } from './Api';
import { askConsent } from './consent';
import type { OAuthApp } from './hosts';
import { keychain } from './keychain';

/** OAuth with PKCE and no client secret. The refresh token is in the keychain, the other in memory. */
export function oauthCredentials(provider: Provider, app: OAuthApp, api: Api): Credentials {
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
      return response.data as { access_token: string; refresh_token: string };
    }
    const { error, error_description: detail } = Object(response.data);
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

  return {
    async signIn() {
      const consent = await askConsent(app, { token_access_type: 'offline' });
      if (consent) {
        const tokens = await grant({ grant_type: 'authorization_code', ...consent }, uncancelled());
        await keychain.write(provider, tokens.refresh_token);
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
      const refreshToken = await keychain.read(provider).finally(() => keychain.remove(provider));
      accessToken = null;
      const headers = { Authorization: `Bearer ${await refresh(refreshToken, uncancelled())}` };
      const response = await api.send(callWithoutArguments(app.revokeUrl, headers), uncancelled());
      if (response.status !== 200) {
        throw api.failure(response);
      }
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
