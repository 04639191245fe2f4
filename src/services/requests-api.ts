import type { NewRequest, RemarkRequest } from '@/core/api/requests';

import { call, path } from './client';

function postOnce(
  studentId: string,
  url: string,
  data: object,
  key: string,
): Promise<RemarkRequest> {
  return call({ method: 'POST', url, data, headers: { 'Idempotency-Key': key } }, studentId);
}

export function createRequest(
  studentId: string,
  request: NewRequest,
  idempotencyKey: string,
): Promise<RemarkRequest> {
  return postOnce(studentId, path`/students/${studentId}/requests`, request, idempotencyKey);
}

export function sendFollowUp(
  { id, studentId }: RemarkRequest,
  body: string,
  idempotencyKey: string,
): Promise<RemarkRequest> {
  return postOnce(studentId, path`/requests/${id}/messages`, { body }, idempotencyKey);
}

export function deleteRequest({ id, studentId }: RemarkRequest): Promise<void> {
  return call({ method: 'DELETE', url: path`/requests/${id}` }, studentId);
}
