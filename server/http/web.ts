import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

/** The files in these folders have a hash of their content in their names. */
const HASHED_FOLDERS = ['_expo', 'assets'];

export async function serveWeb(web: FastifyInstance, webRoot: string): Promise<void> {
  const root = path.resolve(webRoot);

  await web.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        connectSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut the Google sign-in popup off from the page that opened it.
    crossOriginOpenerPolicy: false,
  });

  await web.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    // Both come from a file's size and time, which two builds' index.html can share.
    etag: false,
    lastModified: false,
    setHeaders: (response, file) => {
      const [folder = ''] = path.relative(root, file).split(path.sep);
      const isHashed = HASHED_FOLDERS.includes(folder);
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });

  // The app has its own paths, and a screen for those that it does not know.
  web.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (!wantsPage) throw new ApiError('not_found');
    return reply.code(200).sendFile('index.html');
  });
}
