import { build } from 'esbuild';

const LOADED_AT_FIRST_USE = ['papaparse', 'read-excel-file', 'sharp', 'yauzl'];
const READ_THEIR_OWN_FILES = ['@fastify/swagger', 'graphile-worker', 'pg', 'pino'];

// Node spends half of a start finding thousands of small modules, so the libraries are bundled too.
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: [...LOADED_AT_FIRST_USE, ...READ_THEIR_OWN_FILES],
  // CommonJS libraries need `require`, which an ES module lacks.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});
