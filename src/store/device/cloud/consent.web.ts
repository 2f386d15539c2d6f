import { clock } from '../clock';
import type * as Native from './consent';

const POLL_MS = 100;

const base64Url = (bytes: Uint8Array) =>
  bytes.toBase64({ alphabet: 'base64url', omitPadding: true });

const randomText = () => base64Url(crypto.getRandomValues(new Uint8Array(32)));

/** Null while the window shows another origin's page, which may not be read. */
function answerIn(popup: Window): URLSearchParams | null {
  try {
    return popup.location.search ? new URLSearchParams(popup.location.search) : null;
  } catch {
    return null;
  }
}

export const askConsent: typeof Native.askConsent = async app => {
  const [verifier, state] = [randomText(), randomText()];
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier));
  const redirect = `${location.origin}/preview/signed-in`;
  const query = new URLSearchParams({
    ...app.parameters,
    response_type: 'code',
    client_id: app.clientId,
    redirect_uri: redirect,
    scope: app.scopes.join(' '),
    code_challenge: base64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    state,
  });
  const popup = window.open(`${app.authorizeUrl}?${query}`, '_blank', 'popup,width=560,height=520');
  if (!popup) {
    throw new Error('The browser blocked the sign-in window. Allow pop-ups for this page.');
  }
  while (!popup.closed && !answerIn(popup)) {
    await new Promise<void>(resolve => clock.after(POLL_MS, resolve));
  }
  const answer = answerIn(popup);
  popup.close();
  const code = answer?.get('state') === state && answer.get('code');
  return code ? { code, code_verifier: verifier, redirect_uri: redirect } : null;
};
