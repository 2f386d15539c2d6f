import { authorize, type AppAuthError } from 'react-native-app-auth';
import { underOwnSheet } from '../appState';
import type { OAuthApp } from './hosts';

/** AppAuth has no code for it: Android says so in words, and iOS gives its error number. */
const isCancellation = ({ code, message }: AppAuthError) =>
  code === 'access_denied' || /cancelled|intent is null|appauth\.general error -3\b/i.test(message);

/** Asks the teacher in the system's browser. Null if they cancel. */
export async function askConsent(app: OAuthApp) {
  try {
    const { authorizationCode, codeVerifier = '' } = await underOwnSheet(() =>
      authorize({
        serviceConfiguration: {
          authorizationEndpoint: app.authorizeUrl,
          tokenEndpoint: app.tokenUrl,
        },
        clientId: app.clientId,
        redirectUrl: app.redirectUri,
        scopes: app.scopes,
        additionalParameters: app.parameters,
        useNonce: false,
        usePKCE: true,
        skipCodeExchange: true,
        // Or the next teacher on this tablet would be signed in as the last one.
        iosPrefersEphemeralSession: true,
        androidPrefersEphemeralSession: true,
      }),
    );
    return {
      code: authorizationCode,
      code_verifier: codeVerifier,
      redirect_uri: app.redirectUri as string,
    };
  } catch (error) {
    if (isCancellation(error as AppAuthError)) {
      return null;
    }
    throw error;
  }
}
