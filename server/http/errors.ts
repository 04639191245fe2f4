import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { DiskFullError } from '../db/disk-full';
import { RecordsError } from '../records/document';
import { ApiError, TooManyError } from './api-error';

const FASTIFY_REFUSALS: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY:
    'The body is not valid JSON: check its quotes, commas and brackets.',
  FST_ERR_CTP_EMPTY_JSON_BODY: 'The body is empty: send a JSON object.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: '"Content-Type" must be application/json.',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: '"Content-Length" must be the size of the body in UTF-8.',
  FST_ERR_BAD_URL: 'The address is not valid: it has a broken percent escape.',
};

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error instanceof DiskFullError) return new ApiError('server_error', `${error.message}.`);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid', FASTIFY_REFUSALS[error.code] ?? error.message);
  return new ApiError('server_error');
}

/** Gives every failure the form `{code, message}`, and tells the caller nothing about a crash. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof RecordsError) {
    reply.code(400).send({ code: 'invalid', message: error.message, problems: error.problems });
    return;
  }

  const { status, code, message } = asApiError(error);
  // A shutdown does not wait for a request whose caller has hung up.
  const abandoned = request.socket.destroyed && !request.server.server.listening;
  if (status === 500 && !(error instanceof ApiError) && !abandoned)
    request.log.error({ err: error, req: request }, 'Request failed');
  if (error instanceof TooManyError) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(status).send({ code, message });
}
