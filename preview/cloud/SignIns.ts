import { createHash, randomUUID } from 'node:crypto';
import { escapeHtml, page, refuse, type Call, type Reply } from './http';

export const CLIENT_ID = 'stand-in';
export const TEACHER = 'teacher@stand-in.test';

const REDIRECTS =
  /^(com\.doccam\.capture:\/\/?signed-in|http:\/\/(127\.0\.0\.1|localhost):\d+\/preview\/signed-in)$/;

interface Grant {
  email: string;
  scopes: string[];
  revoked: boolean;
}

/** One provider's OAuth server: PKCE only, short-lived access tokens, and refresh tokens. */
export class SignIns {
  private readonly codes = new Map<string, URLSearchParams>();
  private readonly refreshTokens = new Map<string, Grant>();
  private readonly accessTokens = new Map<string, Grant>();

  /** `offlineParameter` is what this provider calls the request for a refresh token. */
  constructor(
    private readonly name: string,
    private readonly offlineParameter: string,
  ) {}

  /** Every token given out that still works. */
  get tokens(): string[] {
    return [...this.refreshTokens, ...this.accessTokens]
      .filter(([, grant]) => !grant.revoked)
      .map(([token]) => token);
  }

  expireAll(): void {
    this.accessTokens.clear();
  }

  revokeAll(): void {
    this.refreshTokens.forEach(grant => (grant.revoked = true));
  }

  /** Whose token the call bears, if it works and has the scope. */
  grantOf({ headers }: Call, scope?: string): Grant | undefined {
    const grant = this.accessTokens.get(
      /^Bearer (\S+)$/.exec(headers.authorization ?? '')?.[1] ?? '',
    );
    return grant && !grant.revoked && (!scope || grant.scopes.includes(scope)) ? grant : undefined;
  }

  /** Asks for consent, and comes back to itself with the answer. */
  readonly authorize = ({ url: { searchParams: query } }: Call): Reply => {
    const redirect = query.get('redirect_uri') ?? '';
    const isValid =
      query.get('client_id') === CLIENT_ID &&
      query.get('response_type') === 'code' &&
      query.get('code_challenge_method') === 'S256' &&
      REDIRECTS.test(redirect);
    if (!isValid) {
      refuse(400, 'Unknown client or redirect URI, or no PKCE.');
    }
    if (!query.has('answer')) {
      const kept = [...query].map(
        ([name, value]) =>
          `<input type=hidden name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
      );
      return page(
        `Stand-in for ${this.name}`,
        `<p>This is not ${this.name}. It runs on this computer, and takes any address.</p>
        <form>${kept.join('')}<p><label>Email <input name=email value="${TEACHER}"></label></p>
        <button name=answer value=allow>Allow</button> <button name=answer value=deny>Cancel</button></form>`,
      );
    }
    const answer = new URLSearchParams({ state: query.get('state') ?? '' });
    if (query.get('answer') === 'allow') {
      answer.set('code', randomUUID());
      this.codes.set(answer.get('code')!, query);
    } else {
      answer.set('error', 'access_denied');
    }
    return { status: 302, headers: { Location: `${redirect}?${answer}` } };
  };

  readonly token = ({ headers, body }: Call): Reply => {
    const form = new URLSearchParams(String(body));
    if (!headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
      refuse(400, { error: 'invalid_request' });
    }
    if (form.get('client_id') !== CLIENT_ID || form.has('client_secret')) {
      refuse(400, { error: 'invalid_client' });
    }
    const isRefresh = form.get('grant_type') === 'refresh_token';
    const refreshToken = isRefresh ? form.get('refresh_token')! : this.redeem(form);
    const accessToken = this.accessFor(refreshToken) ?? refuse(400, { error: 'invalid_grant' });
    const scope = this.refreshTokens.get(refreshToken)!.scopes.join(' ');
    const tokens = { access_token: accessToken, token_type: 'bearer', expires_in: 14400, scope };
    return { body: isRefresh ? tokens : { ...tokens, refresh_token: refreshToken } };
  };

  readonly revoke = (call: Call): Reply => {
    (this.grantOf(call) ?? refuse(401, { error_summary: 'invalid_access_token/' })).revoked = true;
    return { body: null };
  };

  /** Returns a refresh token. */
  grant(email: string, scopes: string[]): string {
    const token = `refresh-${randomUUID()}`;
    this.refreshTokens.set(token, { email, scopes, revoked: false });
    return token;
  }

  accessFor(refreshToken: string): string | null {
    const grant = this.refreshTokens.get(refreshToken);
    if (!grant || grant.revoked) {
      return null;
    }
    const token = `access-${randomUUID()}`;
    this.accessTokens.set(token, grant);
    return token;
  }

  private redeem(form: URLSearchParams): string {
    const asked = this.codes.get(form.get('code') ?? '');
    this.codes.delete(form.get('code') ?? '');
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    if (
      form.get('grant_type') !== 'authorization_code' ||
      asked?.get('code_challenge') !== challenge ||
      asked.get('redirect_uri') !== form.get('redirect_uri') ||
      asked.get(this.offlineParameter) !== 'offline'
    ) {
      refuse(400, { error: 'invalid_grant' });
    }
    return this.grant(asked.get('email') ?? TEACHER, asked.get('scope')?.split(' ') ?? []);
  }
}
