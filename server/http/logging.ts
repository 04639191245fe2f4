import type { FastifyLoggerOptions, FastifyServerOptions } from 'fastify';

export type LoggerSetting = boolean | Pick<FastifyLoggerOptions, 'level' | 'stream'>;

// A query string can hold a sign-in code, and a database error's other fields a child's text.
const serializers: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, url: request.routeOptions.url }),
  err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
};

export function loggerOptions(setting: LoggerSetting): FastifyServerOptions['logger'] {
  return setting && { ...(setting === true ? {} : setting), serializers };
}
