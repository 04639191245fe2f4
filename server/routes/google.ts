import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { signInSchema } from '@/core/api/profile';

import { GoogleClient, googleRefusal } from '../auth/google/client';
import type { GoogleSettings } from '../auth/google/client';
import { beginFlow, findFlow } from '../auth/google/flows';
import { signInWithGoogle } from '../auth/google/sign-in';
import { digest } from '../auth/secrets';
import { storableText } from '../db/storable-text';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { PUBLIC } from '../http/authentication';
import type { Services } from '../http/services';

export type GoogleRouteOptions = {
  google?: GoogleSettings;
  /** The address at which families reach this server. Without it, that of each request. */
  publicUrl?: string;
  /** Where a sign-in may return to, besides the app's scheme and the web build. */
  otherReturnAddresses?: RegExp;
};

const APP_RETURN_ADDRESS = 'schooldiary://signed-in';

const state = storableText.min(1).max(256);
const code = z.string().min(1).max(2048);
const startSchema = z.object({
  state,
  challenge: z.string().regex(/^[\w-]{43}$/, "Use the verifier's SHA-256 in base64url"),
  returnTo: storableText.max(512),
});
const callbackSchema = z.object({
  state,
  code: code.optional(),
  error: z.string().max(100).optional(),
});
const exchangeSchema = z.object({ code, state, verifier: z.string().min(43).max(128) });
const idTokenSchema = z.object({ idToken: z.string() });
const redirect = { 302: z.undefined().describe('A redirect.') };

function withQuery(address: string, query: Record<string, string>): string {
  return `${address}?${new URLSearchParams(query)}`;
}

export function googleRoutes(api: Api, services: Services, options: GoogleRouteOptions): void {
  const client = options.google && new GoogleClient(options.google);
  const publicOrigin = options.publicUrl && new URL(options.publicUrl).origin;
  const originOf = (request: FastifyRequest): string =>
    publicOrigin || `${request.protocol}://${request.host}`;
  const callbackOf = (request: FastifyRequest): string =>
    `${originOf(request)}/auth/google/callback`;

  function requireClient(): GoogleClient {
    if (!client) throw new ApiError('google_not_configured');
    return client;
  }

  function checkReturnAddress(request: FastifyRequest, address: string): void {
    const ours = [APP_RETURN_ADDRESS, `${originOf(request)}/signed-in`];
    if (ours.includes(address) || options.otherReturnAddresses?.test(address)) return;
    throw new ApiError('invalid', 'This return address is not allowed.');
  }

  api.get(
    '/auth/google/start',
    {
      config: PUBLIC,
      schema: {
        summary: 'Send the browser to Google',
        querystring: startSchema,
        response: redirect,
      },
    },
    async (request, reply) => {
      const { state, returnTo } = request.query;
      checkReturnAddress(request, returnTo);
      if (!client)
        return reply.redirect(withQuery(returnTo, { error: 'google_not_configured', state }));
      const flow = await beginFlow(services, request.query);
      // A person is looking at this answer, so a failure goes back to the app to be explained.
      const next = await client.signInPage(flow, callbackOf(request)).catch((err: unknown) => {
        request.log.error({ err }, 'Could not reach Google');
        return withQuery(returnTo, { error: 'server_error', state });
      });
      return reply.redirect(next);
    },
  );

  api.get(
    '/auth/google/callback',
    {
      config: PUBLIC,
      schema: {
        summary: 'Send the browser back to the app',
        querystring: callbackSchema,
        response: redirect,
      },
    },
    async (request, reply) => {
      requireClient();
      const { state, code, error = 'invalid' } = request.query;
      const flow = await findFlow(services, state);
      if (!flow)
        throw new ApiError('invalid', 'This sign-in has expired. Start again from the app.');
      // Again, in case the flow was begun under a forged Host header.
      checkReturnAddress(request, flow.returnTo);
      return reply.redirect(withQuery(flow.returnTo, code ? { code, state } : { error, state }));
    },
  );

  api.post(
    '/auth/google/exchange',
    {
      config: PUBLIC,
      schema: {
        summary: 'Trade the code for an ID token',
        body: exchangeSchema,
        response: { 200: idTokenSchema },
      },
    },
    async (request) => {
      const google = requireClient();
      const { state, code, verifier } = request.body;
      const flow = await findFlow(services, state);
      if (flow?.challenge !== digest(verifier)) throw googleRefusal();
      return { idToken: await google.idTokenFor(code, verifier, callbackOf(request)) };
    },
  );

  api.post(
    '/auth/google',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sign in with an ID token',
        body: idTokenSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body }) => signInWithGoogle(services, await requireClient().verify(body.idToken)),
  );
}
