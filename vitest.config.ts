import { defineConfig } from 'vitest/config';

const API_TESTS = 'backend/src/**/*.test.ts';
const POSTGRES_ONLY = '**/*.postgres.test.ts';
const STORELESS = 'backend/src/**/*.unit.test.ts';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Each worker can hold 15 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{core,dev,mobile}/**/*.test.ts', STORELESS] },
      },
      {
        extends: true,
        test: {
          name: 'memory',
          include: [API_TESTS],
          exclude: [POSTGRES_ONLY, STORELESS],
          provide: { store: 'memory' },
          // Each test opens a shop of its own, so a worker need load the server only once.
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [API_TESTS],
          exclude: [STORELESS],
          provide: { store: 'postgres' },
          isolate: false,
          globalSetup: 'backend/src/test/migrated-template.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          globalSetup: 'test/shop/build-server.ts',
          // They wait out the server's real time-outs.
          testTimeout: 150_000,
          expect: { poll: { timeout: 90_000, interval: 100 } },
          // After the others, since their servers take most of PostgreSQL's connections.
          sequence: { groupOrder: 1 },
          maxWorkers: 5,
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 400_000,
          // Bundles while the fault tests wait.
          sequence: { groupOrder: 1 },
          maxWorkers: 5,
        },
      },
    ],
  },
});
