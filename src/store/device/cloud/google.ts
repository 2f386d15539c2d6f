import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { createQueue, messageOf } from '../../model/async';
import { underOwnSheet } from '../appState';
import { signedOut, type Api, type Credentials } from './Api';
import type { CloudHosts } from './hosts';

/** Google's SDK passes the server's word for a revoked sign-in on only in its message. */
const isRevoked = (error: unknown) =>
  [statusCodes.SIGN_IN_REQUIRED, statusCodes.SIGN_IN_CANCELLED].includes(Object(error).code) ||
  /invalid_grant|NeedPermission|NeedRemoteConsent|BadAuthentication/.test(messageOf(error));

/** Google's SDK keeps the tokens, in the keychain on iOS and in Play services on Android. */
export function googleCredentials(host: CloudHosts['drive'], scope: string, api: Api): Credentials {
  // The Android module rejects a call while another is under way.
  const inTurn = createQueue();
  let restored = false;

  if (host.clientId) {
    // Android ignores the id: there the app is known by its package name and signing key.
    GoogleSignin.configure({ scopes: [scope], iosClientId: host.clientId });
  }

  const restore = async () =>
    (restored ||= (await GoogleSignin.signInSilently()).type === 'success');

  const forget = async () => {
    restored = false;
    await GoogleSignin.signOut();
  };

  async function signIn(): Promise<boolean> {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // Or Android would take the last account without asking.
    await forget();
    const { data: user } = await GoogleSignin.signIn();
    if (user && !user.scopes.includes(scope)) {
      await forget();
      throw new Error('Access to Drive was not allowed. Connect again, and tick its box.');
    }
    return user !== null;
  }

  return {
    signIn: () => inTurn(() => underOwnSheet(signIn)),

    async token(signal) {
      const tokens = await inTurn(async () => (await restore()) && GoogleSignin.getTokens()).catch(
        async error => {
          throw isRevoked(error)
            ? signedOut()
            : await api.unanswered(`Google sign-in failed. ${messageOf(error)}`, signal);
        },
      );
      if (!tokens) {
        throw signedOut();
      }
      return tokens.accessToken;
    },

    async discard(token) {
      await inTurn(() => GoogleSignin.clearCachedAccessToken(token));
    },

    signOut: () =>
      inTurn(async () => {
        try {
          if (await restore()) {
            await GoogleSignin.revokeAccess();
          }
        } finally {
          await forget();
        }
      }),
  };
}
