import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../http/api-error';

const GOOGLE_ISSUER = 'https://accounts.google.com';
const TIMEOUT_MS = 10_000;

export type GoogleSettings = {
  clientId: string;
  clientSecret: string;
  /** Google itself, unless an imitation stands in. */
  issuer?: string;
};

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});

const identitySchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().toLowerCase(),
  email_verified: z.literal(true),
  hd: z.string().toLowerCase().optional(),
});

export type GoogleIdentity = z.infer<typeof identitySchema>;
type Provider = z.infer<typeof discoverySchema> & { keys: JWTVerifyGetKey };

export function googleRefusal(): ApiError {
  return new ApiError('unauthenticated', 'Google sign-in failed or has expired. Try again.');
}

/** These mean that Google's keys could not be fetched, which is no fault of the token. */
function isOutage(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT'].includes(error.code)
  );
}

/** Speaks OpenID Connect to Google. */
export class GoogleClient {
  private readonly settings: GoogleSettings;
  private readonly issuer: string;
  private provider: Provider | undefined;

  constructor(settings: GoogleSettings) {
    this.settings = settings;
    this.issuer = settings.issuer ?? GOOGLE_ISSUER;
  }

  /** On first use, so that the server starts while Google is out of reach. */
  private async discover(): Promise<Provider> {
    if (this.provider) return this.provider;
    const response = await fetch(`${this.issuer}/.well-known/openid-configuration`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const endpoints = discoverySchema.parse(await response.json());
    this.provider = { ...endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
    return this.provider;
  }

  async signInPage(
    flow: { state: string; nonce: string; challenge: string },
    callbackUrl: string,
  ): Promise<string> {
    const url = new URL((await this.discover()).authorization_endpoint);
    url.search = new URLSearchParams({
      client_id: this.settings.clientId,
      redirect_uri: callbackUrl,
      response_type: 'code',
      scope: 'openid email',
      prompt: 'select_account',
      state: flow.state,
      nonce: flow.nonce,
      code_challenge: flow.challenge,
      code_challenge_method: 'S256',
    }).toString();
    return url.href;
  }

  async idTokenFor(code: string, verifier: string, callbackUrl: string): Promise<string> {
    const response = await fetch((await this.discover()).token_endpoint, {
      method: 'POST',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      body: new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
        redirect_uri: callbackUrl,
        client_id: this.settings.clientId,
        client_secret: this.settings.clientSecret,
      }),
    });
    const body: unknown = await response.json();
    // 400 is a bad or used code. Anything else, such as a wrong secret, is for the operator's log.
    if (response.status === 400) throw googleRefusal();
    if (!response.ok) throw new Error(`Google's token endpoint answered ${response.status}`);
    return z.object({ id_token: z.string() }).parse(body).id_token;
  }

  async verify(idToken: string): Promise<GoogleIdentity> {
    const { keys } = await this.discover();
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      // Google writes its issuer with or without the scheme.
      issuer: [this.issuer, this.issuer.replace(/^https:\/\//, '')],
      audience: this.settings.clientId,
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      throw isOutage(error) ? error : googleRefusal();
    });
    const identity = identitySchema.safeParse(payload);
    if (!identity.success) throw googleRefusal();
    return identity.data;
  }
}
