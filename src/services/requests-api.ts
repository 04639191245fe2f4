import type { NewRequest, OwnRequest } from '@/core/api/requests';

import { call, path } from './client';

function postOnce(studentId: string, url: string, data: object, key: string): Promise<OwnRequest> {
  return call({ method: 'POST', url, data, headers: { 'Idempotency-Key': key } }, studentId);
}

export function createRequest(
  studentId: string,
  request: NewRequest,
  idempotencyKey: string,
): Promise<OwnRequest> {
  return postOnce(studentId, path`/students/${studentId}/requests`, request, idempotencyKey);
}

export function sendFollowUp(
  { id, studentId }: OwnRequest,
  body: string,
  idempotencyKey: string,
): Promise<OwnRequest> {
  return postOnce(studentId, path`/requests/${id}/messages`, { body }, idempotencyKey);
}

export function deleteRequest({ id, studentId }: OwnRequest): Promise<void> {
  return call({ method: 'DELETE', url: path`/requests/${id}` }, studentId);
}

export function sendReplyRead(studentId: string, id: string, reply?: string): Promise<void> {
  return call({ method: 'POST', url: path`/requests/${id}/read`, params: { reply } }, studentId);
}
