import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { errorSchema } from '@/core/api/common';

import type { Api } from './api';
import { accessOf, PUBLIC } from './authentication';

/** Describes the routes that are added after it, and serves that at `/openapi.json`. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School Diary', version: '1' },
      components: {
        securitySchemes: {
          session: {
            type: 'http',
            scheme: 'bearer',
            description: 'The access token from a sign-in.',
          },
          schoolKey: {
            type: 'http',
            scheme: 'bearer',
            description: "The key from a school's enrolment.",
          },
        },
      },
    },
    transform: (document) => {
      const access = accessOf(document.route.config);
      const schema = {
        ...document.schema,
        security: access === 'public' ? [] : [{ [access]: [] }],
        response: { default: errorSchema, ...(document.schema.response as object) },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  api.get('/openapi.json', { config: PUBLIC, schema: { summary: 'This document' } }, async () =>
    api.swagger(),
  );
}
