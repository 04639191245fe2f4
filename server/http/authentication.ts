import type { FastifyContextConfig, FastifyInstance } from 'fastify';

import type { Caller } from '../auth/caller';
import { schoolOfKey } from '../auth/school-keys';
import { digest } from '../auth/secrets';
import { authenticate } from '../auth/sessions';
import { ApiError } from './api-error';
import type { Services } from './services';

export type Access = 'session' | 'schoolKey' | 'public';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on routes that need a session. */
    caller: Caller;
    /** Set on routes that need a school's key. */
    schoolId: string;
  }
}

export const PUBLIC = { access: 'public' } as const;
export const SCHOOL_KEY = { access: 'schoolKey' } as const;

/** A route that says nothing needs a session. */
export function accessOf(config: FastifyContextConfig | undefined): Access {
  return config?.access ?? 'session';
}

/** Runs before a body is read, so that a stranger cannot make the server take in a large one. */
export function requireCredentials(api: FastifyInstance, services: Services): void {
  api.decorateRequest('caller').decorateRequest('schoolId', '');
  api.addHook('onRequest', async (request) => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'public') return;

    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (access === 'session') {
      request.caller = await authenticate(services, digest(secret));
      return;
    }
    const schoolId = await schoolOfKey(services.db, secret);
    if (!schoolId)
      throw new ApiError('unauthenticated', "Send the school's key as a bearer token.");
    request.schoolId = schoolId;
  });
}
