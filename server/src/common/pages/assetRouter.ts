import { createRequire } from 'node:module';
import path from 'node:path';
import express, { Router } from 'express';

const ASSET_DIRECTORY = path.join(import.meta.dirname, 'assets');
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'
  )
);

/** Serves the style sheet, script, images and font of the HTML pages. */
export function createAssetRouter(): Router {
  return Router().use(
    '/assets',
    [ASSET_DIRECTORY, FONT_DIRECTORY].map((directory) =>
      express.static(directory, {
        setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=3600'),
      })
    )
  );
}
