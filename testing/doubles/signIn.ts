// Stands in for google-signin and app-auth, with a teacher who answers their sheets.
import type * as Google from '@react-native-google-signin/google-signin';
import { createHash, randomUUID } from 'node:crypto';
import type * as AppAuth from 'react-native-app-auth';
import { TEACHER } from '../../preview/cloud/SignIns';
import type { StandIn } from '../../preview/cloud/standIn';

const atRest = () => ({
  cloud: null as StandIn | null,
  email: TEACHER,
  /** `untick` goes on without Drive's box. */
  answer: 'allow' as 'allow' | 'cancel' | 'untick',
  /** Runs while a sheet is open. */
  meanwhile() {},
  // What Google's SDK keeps.
  scopes: [] as string[],
  refreshToken: null as string | null,
  cachedToken: null as string | null,
});

export const signInSheet = Object.assign(atRest(), {
  reset: () => Object.assign(signInSheet, atRest()),
});

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });

export const authorize: typeof AppAuth.authorize = async config => {
  signInSheet.meanwhile();
  if (signInSheet.answer === 'cancel') {
    throw failure('authentication_error', 'User cancelled flow');
  }
  const codeVerifier = randomUUID();
  const query = new URLSearchParams({
    ...config.additionalParameters,
    response_type: 'code',
    client_id: config.clientId,
    redirect_uri: config.redirectUrl,
    scope: config.scopes.join(' '),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    email: signInSheet.email,
    answer: 'allow',
  });
  const url = new URL(`${config.serviceConfiguration?.authorizationEndpoint}?${query}`);
  const call = { method: 'GET', url, headers: {}, body: Buffer.alloc(0) };
  const { headers } = signInSheet.cloud!.dropbox.routes[`GET ${url.pathname}`]!(call);
  const authorizationCode = new URL(headers!.Location!).searchParams.get('code');
  return { authorizationCode, codeVerifier } as AppAuth.AuthorizeResult;
};

export const statusCodes = { SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' };

const signedIn = (scopes: string[]) =>
  ({ type: 'success', data: { scopes } as Google.User } as const);

function googleServer() {
  if (signInSheet.cloud!.offline) {
    throw failure('getTokens', 'NetworkError');
  }
  return signInSheet.cloud!.drive.signIns;
}

export const GoogleSignin: Partial<typeof Google.GoogleSignin> = {
  configure(options) {
    signInSheet.scopes = options?.scopes ?? [];
  },
  hasPlayServices: async () => true,
  async signIn() {
    signInSheet.meanwhile();
    if (signInSheet.answer === 'cancel') {
      return { type: 'cancelled', data: null };
    }
    const scopes = signInSheet.answer === 'allow' ? signInSheet.scopes : [];
    // As on Android, whoever is signed in stays so.
    signInSheet.refreshToken ??= googleServer().grant(signInSheet.email, scopes);
    return signedIn(scopes);
  },
  signInSilently: async () =>
    signInSheet.refreshToken
      ? signedIn(signInSheet.scopes)
      : { type: 'noSavedCredentialFound', data: null },
  async getTokens() {
    signInSheet.cachedToken ??= googleServer().accessFor(signInSheet.refreshToken ?? '');
    if (!signInSheet.cachedToken) {
      throw failure('-10', 'invalid_grant: Token has been expired or revoked.');
    }
    return { accessToken: signInSheet.cachedToken, idToken: '' };
  },
  clearCachedAccessToken: async () => (signInSheet.cachedToken = null),
  async revokeAccess() {
    googleServer().revokeAll();
    return null;
  },
  async signOut() {
    signInSheet.refreshToken = signInSheet.cachedToken = null;
    return null;
  },
};
