import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import compression from 'compression';
import { build } from 'esbuild';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Dependencies } from '../dependencies';
import { getSharedTrip } from '../services/sharedTrips';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const SAME_ORIGIN_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: "'self'",
    imgSrc: ["'self'", 'data:'],
    frameAncestors: "'none'",
    baseUri: "'none'",
  },
};

/** Serves the directory that contains `packageFile`. */
function servePackageDirectory(packageFile: string): RequestHandler {
  return express.static(dirname(createRequire(import.meta.url).resolve(packageFile)), {
    setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
  });
}

async function bundlePageScript(): Promise<string | undefined> {
  const { outputFiles } = await build({
    entryPoints: [join(PUBLIC_DIRECTORY, 'script/index.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    alias: { 'maplibre-gl': '/trip/maplibre/maplibre-gl.mjs' },
    external: ['/trip/*'],
  });
  return outputFiles[0]?.text;
}

export function createSharedTripRouter(dependencies: Dependencies): Router {
  const router = Router();
  let pageScript: Promise<string | undefined> | undefined;

  router.use(compression(), helmet.contentSecurityPolicy(SAME_ORIGIN_POLICY));
  router.use('/assets', express.static(join(PUBLIC_DIRECTORY, 'assets')));
  router.use('/maplibre', servePackageDirectory('maplibre-gl/dist/maplibre-gl.css'));
  router.use('/fonts', servePackageDirectory('@fontsource/plus-jakarta-sans/500.css'));

  router.get('/script.js', async (_request, response) => {
    pageScript ??= bundlePageScript();
    response.type('js').send(await pageScript);
  });

  router.get('/:shareToken', (_request, response) => {
    response.set('X-Robots-Tag', 'noindex').sendFile('index.html', { root: PUBLIC_DIRECTORY });
  });

  router.get('/:shareToken/status', async (request, response) => {
    response.json(await getSharedTrip(dependencies, request.params.shareToken));
  });

  return router;
}
