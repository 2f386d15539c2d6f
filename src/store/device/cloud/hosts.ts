export interface OAuthApp {
  authorizeUrl: string;
  tokenUrl: string;
  /** Ends this one sign-in, by a POST with the access token as its Bearer. */
  revokeUrl?: string;
  /** Its scheme is also in Info.plist and android/app/build.gradle. */
  redirectUri: `com.doccam.capture:${string}`;
  clientId: string;
  scopes: string[];
  /** The provider's own, for the sign-in page. */
  parameters: Record<string, string>;
}

/** Where the providers are, and who the app is to them. An empty client id is "not set up". */
export interface CloudHosts {
  drive: { name: string; api: string; authorizeUrl: string; tokenUrl: string; clientId: string };
  dropbox: { name: string; www: string; api: string; content: string; clientId: string };
}
