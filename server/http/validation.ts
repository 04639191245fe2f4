import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

import { counted } from '@/core/text/text';

import { ApiError } from './api-error';

const PARTS: Record<string, string> = { body: 'The body', querystring: 'The query' };
const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
  date: 'a real date, as YYYY-MM-DD',
};

function bound(origin: string, limit: number | bigint): string {
  return origin === 'string' ? counted(Number(limit), 'character') : String(limit);
}

/** The cause, for a check whose schema gives none of its own. */
const explain: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'Is required';
  switch (issue.code) {
    case 'invalid_type':
      return `Must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'invalid_format':
      return `Must be ${KINDS[issue.format] ?? 'in the documented form'}`;
    case 'invalid_value':
      return `Must be one of ${issue.values.join(', ')}`;
    case 'too_small':
      return `Must be at least ${bound(issue.origin, issue.minimum)}`;
    case 'too_big':
      return `Must be at most ${bound(issue.origin, issue.maximum)}`;
    default:
      return undefined;
  }
};

function sentence(name: string, cause: string): string {
  const rest = cause.charAt(0).toLowerCase() + cause.slice(1).replace(/\.$/, '');
  return /^(is|must) /.test(rest) ? `${name} ${rest}.` : `${name} is not valid: ${rest}.`;
}

/** Refuses the request if any field has a problem, in one sentence for each. */
export function refuseProblems(problems: Record<string, string | undefined>): void {
  const sentences = Object.entries(problems).flatMap(([field, cause]) =>
    cause ? [sentence(`"${field}"`, cause)] : [],
  );
  if (sentences.length > 0) throw new ApiError('invalid', sentences.join(' '));
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = '' }) =>
  (input) => {
    const { data, error } = z.safeParse(schema, input, { error: explain });
    if (!error) return { value: data };
    const sentences = error.issues.map(({ path, message }) =>
      sentence(
        path.length > 0 ? `"${path.join('.')}"` : (PARTS[httpPart] ?? 'The request'),
        message,
      ),
    );
    return { error: new ApiError('invalid', sentences.join(' ')) };
  };
