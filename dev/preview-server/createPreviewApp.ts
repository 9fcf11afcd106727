import { createRequire } from 'node:module';
import path from 'node:path';

import express, { type Express } from 'express';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview/dist');
const MAPLIBRE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('maplibre-gl/dist/maplibre-gl.css'),
);

/** Serves the exported browser preview at /preview/, on the same origin as `api`. */
export function createPreviewApp(api: Express): Express {
  const app = express();
  app.use('/preview/maplibre', express.static(MAPLIBRE_DIRECTORY));
  app.use('/preview', express.static(PREVIEW_DIRECTORY), (_request, response) => {
    response
      .status(404)
      .type('text')
      .send('Not found. `npm run build:preview` builds the preview.');
  });
  app.use(api);
  return app;
}
