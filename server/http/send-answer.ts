import { gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import type { Answer } from '../reads/answer';

export const COMPRESS_FROM_BYTES = 1024;

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

/** Sends a read as it was prepared, so that a cached one is serialised and compressed only once. */
export function sendAnswer(reply: FastifyReply, answer: Answer): FastifyReply {
  const { 'if-none-match': held, 'accept-encoding': encodings = '' } = reply.request.headers;
  const etag = `"${answer.version}"`;
  reply.header('etag', etag);
  if (held?.includes(etag)) return reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  if (answer.body.length < COMPRESS_FROM_BYTES || !ACCEPTS_GZIP.test(encodings))
    return reply.send(answer.body);
  // Copied, because zlib hands out part of a 16 KB block, which the cache would then keep whole.
  answer.gzipped ??= Buffer.from(gzipSync(answer.body));
  return reply.header('content-encoding', 'gzip').send(answer.gzipped);
}
