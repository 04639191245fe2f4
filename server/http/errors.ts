import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RecordsError } from '../records/document';
import { ApiError, TooManyError } from './api-error';

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too_large');
  // Fastify's own refusals: a schema not met, a body that is not JSON, a malformed address.
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid', error.message);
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
