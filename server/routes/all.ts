import compress from '@fastify/compress';

import type { Api } from '../http/api';
import { requireCredentials } from '../http/authentication';
import { describeApi } from '../http/openapi';
import { COMPRESS_FROM_BYTES } from '../http/send-answer';
import type { Services } from '../http/services';
import { accountRoutes } from './account';
import { eventRoutes } from './events';
import { googleRoutes } from './google';
import type { GoogleRouteOptions } from './google';
import { healthRoute } from './health';
import { requestRoutes } from './requests';
import { schoolRecordsRoute } from './school-records';
import { schoolRequestRoutes } from './school-requests';
import { studentRoutes } from './students';

// Few, because a refresh that finds nothing new is mostly headers.
const API_HEADERS = { 'cache-control': 'private, no-store', 'x-content-type-options': 'nosniff' };

export async function apiRoutes(
  api: Api,
  services: Services,
  options: GoogleRouteOptions,
): Promise<void> {
  api.addHook('onRequest', async ({ headers }, reply) => {
    reply.headers(API_HEADERS);
    // Many clients name a type on every POST. Fastify would refuse that where there is no body.
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
  });
  requireCredentials(api, services);
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  await describeApi(api);

  healthRoute(api, services);
  accountRoutes(api, services);
  googleRoutes(api, services, options);
  studentRoutes(api, services);
  requestRoutes(api, services);
  eventRoutes(api, services);
  schoolRequestRoutes(api, services);
  await api.register(async (scope: Api) => schoolRecordsRoute(scope, services));
}
