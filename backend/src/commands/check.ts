import { randomUUID } from 'node:crypto';
import { createClients } from '../clients';
import { withConnection } from '../postgres/dev-mark';
import { moneyLedgerFaults, pointsLedgerFaults } from '../postgres/ledger-audit';
import { stuckJobs, stuckRefunds } from '../postgres/stuck-work';
import type { Settings } from '../settings/settings';
import { withRealShop } from './open-real-shop';
import { reasonFor } from './reason-for';
import { CommandError } from './run-command';

const PROBLEMS_SHOWN = 20;
const AUDITS = {
  jobs: stuckJobs,
  refunds: stuckRefunds,
  'points ledger': pointsLedgerFaults,
  'money ledger': moneyLedgerFaults,
};

interface Finding {
  subject: string;
  problems: string[];
}

export async function check(settings: Settings): Promise<void> {
  const findings = (await Promise.all([checkDatabase(settings), checkServices(settings)])).flat();
  console.log(findings.map(describe).join('\n'));
  if (!settings.gateway) console.log('-     gateway: none is set');

  const failed = findings.filter(({ problems }) => problems.length > 0);
  if (failed.length > 0) {
    throw new CommandError(`Needs attention: ${failed.map(({ subject }) => subject).join(', ')}.`);
  }
}

async function checkDatabase(settings: Settings): Promise<Finding[]> {
  const database = await answers(
    'database',
    withRealShop(settings, ({ store }) => store.ping()),
  );
  if (database.problems.length > 0) return [database];

  const audits = Object.entries(AUDITS).map(([subject, audit]) =>
    findingOn(subject, withConnection(settings.databaseUrl, audit)),
  );
  return [database, ...(await Promise.all(audits))];
}

function checkServices(settings: Settings): Promise<Finding[]> {
  const { mailer, gateway } = createClients(settings);
  return Promise.all([
    answers('mail server', mailer.verify()),
    // Asking after a payment that never was proves the key, and changes nothing.
    ...(gateway ? [answers('gateway', gateway.check(randomUUID()))] : []),
  ]);
}

function answers(subject: string, call: Promise<unknown>): Promise<Finding> {
  return findingOn(
    subject,
    call.then(() => []),
  );
}

async function findingOn(subject: string, search: Promise<string[]>): Promise<Finding> {
  return { subject, problems: await search.catch((error: unknown) => [reasonFor(error)]) };
}

function describe({ subject, problems }: Finding): string {
  if (problems.length === 0) return `ok    ${subject}`;
  const lines = [`FAIL  ${subject}`, ...problems.slice(0, PROBLEMS_SHOWN)];
  if (problems.length > PROBLEMS_SHOWN) lines.push(`and ${problems.length - PROBLEMS_SHOWN} more`);
  return lines.join('\n        ');
}
