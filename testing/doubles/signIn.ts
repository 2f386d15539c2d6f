// Stands in for google-signin and app-auth, with a teacher who answers their sheets.
import type * as Google from '@react-native-google-signin/google-signin';
import { createHash, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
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
  /** Whom each sign-in page would let in without a password, by the browser's cookies. */
  cookies: {} as Record<string, string>,
  /** How often Google's SDK has asked for consent anew. The teacher declines. */
  consentsAsked: 0,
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
  const endpoint = config.serviceConfiguration!.authorizationEndpoint;
  const { cookies } = signInSheet;
  // Not every Android browser honours the request for a private session.
  const isPrivate = Platform.OS === 'ios' && config.iosPrefersEphemeralSession;
  if (!isPrivate && (!cookies[endpoint] || config.additionalParameters?.force_reauthentication)) {
    cookies[endpoint] = signInSheet.email;
  }
  const codeVerifier = randomUUID();
  const query = new URLSearchParams({
    ...config.additionalParameters,
    response_type: 'code',
    client_id: config.clientId,
    redirect_uri: config.redirectUrl,
    scope: signInSheet.answer === 'untick' ? '' : config.scopes.join(' '),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    email: isPrivate ? signInSheet.email : cookies[endpoint]!,
    answer: 'allow',
  });
  const url = new URL(`${endpoint}?${query}`);
  const call = { method: 'GET', url, headers: {}, body: Buffer.alloc(0) };
  const { drive, dropbox } = signInSheet.cloud!;
  const { headers } = { ...drive.routes, ...dropbox.routes }[`GET ${url.pathname}`]!(call);
  const authorizationCode = new URL(headers!.Location!).searchParams.get('code');
  return { authorizationCode, codeVerifier } as AppAuth.AuthorizeResult;
};

export const statusCodes = { SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' };

const signedIn = (scopes: string[]) =>
  ({ type: 'success', data: { scopes } as Google.User }) as const;

function googleServer() {
  if (signInSheet.cloud!.offline) {
    throw failure('getTokens', 'NetworkError');
  }
  return signInSheet.cloud!.drive.signIns;
}

/** Android's half. */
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
      signInSheet.consentsAsked++;
      signInSheet.meanwhile();
      throw failure('getTokens', 'Failed authentication recovery attempt, probably user-rejected.');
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
