import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { createQueue } from '../../lib/async';
import { messageOf } from '../../lib/errors';
import { signedOut } from '../../uploads/model/adapters';
import { underOwnSheet } from '../appState';
import { notAllowed, type Api, type Credentials } from './Api';
import type { CloudHosts } from './hosts';

/** The SDK tells of a revoked sign-in, or of consent that was asked anew and declined, only in words. */
const isRevoked = (error: unknown) =>
  (error as { code?: string }).code === statusCodes.SIGN_IN_REQUIRED ||
  /NeedPermission|NeedRemoteConsent|BadAuthentication|user-rejected/.test(messageOf(error));

/** Google allows no browser sign-in on Android. Play services keeps the tokens. */
export function googleCredentials(host: CloudHosts['drive'], scope: string, api: Api): Credentials {
  // The module rejects a call while another is under way.
  const inTurn = createQueue();
  let restored = false;

  if (host.clientId) {
    // No id is sent: the app is known by its package name and signing key.
    GoogleSignin.configure({ scopes: [scope] });
  }

  const restore = async () =>
    (restored ||= (await GoogleSignin.signInSilently()).type === 'success');

  // It may open Google's consent screen.
  const getTokens = async () => (await restore()) && underOwnSheet(() => GoogleSignin.getTokens());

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
      throw notAllowed(api);
    }
    return user !== null;
  }

  return {
    signIn: () => inTurn(() => underOwnSheet(signIn)),

    async token(signal) {
      const tokens = await inTurn(getTokens).catch(async error => {
        throw isRevoked(error)
          ? signedOut()
          : await api.unanswered(`Google sign-in failed. ${messageOf(error)}`, signal);
      });
      if (!tokens) {
        throw signedOut();
      }
      return tokens.accessToken;
    },

    async discard(token) {
      await inTurn(() => GoogleSignin.clearCachedAccessToken(token));
    },

    // Revoking would end the teacher's sign-ins on all her devices.
    signOut: () => inTurn(forget).then(() => true),
  };
}
