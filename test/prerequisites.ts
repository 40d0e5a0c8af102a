import { spawnSync } from 'node:child_process';
import { query, SERVER_URL } from '@jabita/backend/test/databases';
import { CHROMIUM } from './chromium';

const databaseProblem = await query(SERVER_URL, 'select 1').then(
  () => false,
  (error) => error.message || error.code,
);

const missing = [
  databaseProblem &&
    `a PostgreSQL server (start one, or set TEST_DATABASE_URL: ${databaseProblem})`,
  spawnSync('pg_dump', ['--version']).error && "PostgreSQL's pg_dump on PATH",
  !CHROMIUM.executablePath && 'Chromium (put it on PATH, or set CHROMIUM_PATH)',
].filter(Boolean);

if (missing.length > 0) {
  console.error(`The tests need ${missing.join(' and ')}.`);
  process.exit(1);
}
