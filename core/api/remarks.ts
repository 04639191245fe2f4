import { z } from 'zod';

import { idSchema, instantSchema, versionSchema } from './common';

export const remarkCategorySchema = z.enum(['behavioral', 'academic', 'discipline']);

export const remarkSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  category: remarkCategorySchema,
  text: z.string(),
  teacherId: idSchema.nullable(),
  teacherName: z.string().nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable().describe('When the calling account read it.'),
  version: versionSchema.describe('Changes when the school rewrites the remark or moves it.'),
});

export const remarksSchema = z.object({
  remarks: z.array(remarkSchema).describe('Newest first.'),
  version: versionSchema,
});

export type RemarkCategory = z.infer<typeof remarkCategorySchema>;
export type Remark = z.infer<typeof remarkSchema>;
export type Remarks = z.infer<typeof remarksSchema>;
