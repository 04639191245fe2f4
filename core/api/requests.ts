import { z } from 'zod';

import { idSchema, instantSchema, versionSchema } from './common';

export const recipientTypeSchema = z.enum(['teacher', 'admin']);
export const requestStatusSchema = z.enum(['open', 'answered', 'closed']);

export const newRequestSchema = z.object({
  recipientType: recipientTypeSchema,
  teacherId: idSchema.nullish(),
  subject: z.string().describe('1 to 80 characters after trimming.'),
  message: z.string().describe('10 to 1,000 characters after trimming.'),
});

export const requestMessageSchema = z.object({
  id: idSchema,
  senderType: z.enum(['user', 'staff']),
  body: z.string(),
  createdAt: instantSchema,
});

export const remarkRequestSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  accountId: idSchema,
  recipientType: recipientTypeSchema,
  teacherId: idSchema.nullable(),
  teacherName: z.string().nullable(),
  subject: z.string(),
  status: requestStatusSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  messages: z.array(requestMessageSchema).describe('Oldest first.'),
});

export const ownRequestSchema = remarkRequestSchema.extend({
  unreadReplyId: idSchema.nullable().describe('The latest reply, until the author has read it.'),
});

export const requestsSchema = z.object({
  requests: z.array(ownRequestSchema).describe('Most recently changed first.'),
  version: versionSchema,
});

export type RecipientType = z.infer<typeof recipientTypeSchema>;
export type RequestStatus = z.infer<typeof requestStatusSchema>;
export type NewRequest = z.infer<typeof newRequestSchema>;
export type RequestMessage = z.infer<typeof requestMessageSchema>;
export type RemarkRequest = z.infer<typeof remarkRequestSchema>;
export type OwnRequest = z.infer<typeof ownRequestSchema>;
export type Requests = z.infer<typeof requestsSchema>;
