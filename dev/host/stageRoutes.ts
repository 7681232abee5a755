import path from 'node:path';
import { build } from 'esbuild';
import express, { Router } from 'express';

const stageFolder = path.join(__dirname, '../stage');

/** The stage is bundled at each visit, which takes a moment and keeps it apart from the app's own bundle. */
export function stageRoutes(): Router {
  return Router()
    .use(express.static(path.join(stageFolder, 'static')))
    .use('/stage/assets', express.static(path.join(__dirname, '../../assets')))
    .get('/stage.js', async (_request, response) => {
      const { outputFiles } = await build({
        entryPoints: [path.join(stageFolder, 'main.tsx')],
        bundle: true,
        minify: true,
        jsx: 'automatic',
        tsconfigRaw: {},
        write: false,
      });
      response.type('js').send(outputFiles[0]?.text);
    });
}
