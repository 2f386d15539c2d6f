export interface OAuthApp {
  authorizeUrl: string;
  tokenUrl: string;
  /** Takes a POST with the access token as its Bearer. */
  revokeUrl: string;
  clientId: string;
  scopes: string[];
}

/** Where the providers are, and who the app is to them. An empty client id is "not set up". */
export interface CloudHosts {
  drive: { name: string; api: string; clientId: string };
  dropbox: { name: string; www: string; api: string; content: string; clientId: string };
}
