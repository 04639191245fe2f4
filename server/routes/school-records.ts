import { z } from 'zod';

import { errorSchema } from '@/core/api/common';

import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { SCHOOL_KEY } from '../http/authentication';
import type { Services } from '../http/services';
import { validatorCompiler } from '../http/validation';
import { recordsDocumentSchema, recordsProblemSchema } from '../records/document';
import { loadFlagsSchema, optionsOf } from '../records/flags';
import { DOCUMENT_BYTES } from '../records/json';
import { loadResultSchema } from '../records/result';
import { Uploads } from '../records/uploads';

/** Needs a scope of its own: it takes JSON as bytes, to be parsed and checked by the loader. */
export function schoolRecordsRoute(api: Api, { db, now }: Services): void {
  const uploads = new Uploads(db, now);
  api.addHook('onClose', () => uploads.drained());
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  api.put(
    '/school/records',
    {
      config: SCHOOL_KEY,
      bodyLimit: DOCUMENT_BYTES,
      validatorCompiler: (route) =>
        route.httpPart === 'body'
          ? (value) => ({ value })
          : validatorCompiler({ ...route, schema: loadFlagsSchema }),
      schema: {
        summary: 'Load a records document',
        querystring: loadFlagsSchema,
        body: recordsDocumentSchema,
        response: {
          200: loadResultSchema,
          400: errorSchema.extend({ problems: z.array(recordsProblemSchema).optional() }),
        },
      },
    },
    ({ schoolId, body, query }) => {
      if (!Buffer.isBuffer(body))
        throw new ApiError('invalid', 'Send the document as application/json.');
      return uploads.load(schoolId, body, optionsOf(query));
    },
  );
}
