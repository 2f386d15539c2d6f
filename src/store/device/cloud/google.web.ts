import type * as Native from './google';
import { oauthCredentials } from './oauth';

/** Google's SDK is for tablets, so the preview signs in to the stand-in by plain OAuth. */
export const googleCredentials: typeof Native.googleCredentials = (host, scope, api) =>
  oauthCredentials(
    'drive',
    {
      authorizeUrl: `${host.api}/google/authorize`,
      tokenUrl: `${host.api}/google/token`,
      revokeUrl: `${host.api}/google/revoke`,
      clientId: host.clientId,
      scopes: [scope],
    },
    api,
  );
