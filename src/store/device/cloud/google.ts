import type { Keychain } from '../../lib/keychain';
import type { Api, Credentials } from './Api';
import type { CloudHosts } from './hosts';
import { oauthCredentials } from './oauth';

/**
 * For the iPad and the preview. Google's SDK would leave its sign-in in Safari for the next person.
 * Nothing is revoked, because Google would end the teacher's sign-ins on all her devices.
 */
export const googleCredentials = (
  { authorizeUrl, tokenUrl, clientId }: CloudHosts['drive'],
  scope: string,
  api: Api,
  keychain: Keychain,
): Credentials =>
  oauthCredentials(
    'drive',
    {
      authorizeUrl,
      tokenUrl,
      // Google takes the bundle id as a scheme, with one slash.
      redirectUri: 'com.doccam.capture:/signed-in',
      clientId,
      scopes: [scope],
      parameters: { access_type: 'offline' },
    },
    api,
    keychain,
  );
