import { expect, vi } from 'vitest';

/** Closes a shop when its test ends. Tests that run side by side each have their own context. */
export async function during({ onTestFinished }, opening) {
  const shop = await opening;
  onTestFinished(shop.close);
  return shop;
}

export function subjectsAbout({ mailbox }, order) {
  const prefix = `Pedido ${order.number}: `;
  return mailbox.messages
    .filter(({ subject }) => subject.startsWith(prefix))
    .map(({ subject }) => subject.slice(prefix.length))
    .sort();
}

async function jobsWhere(shop, condition) {
  const jobs = await shop.sql(
    `select task_identifier from graphile_worker.jobs where ${condition}`,
  );
  return jobs.map((job) => job.task_identifier);
}

export const runningJobs = (shop) => jobsWhere(shop, 'locked_at is not null');
export const failedJobs = (shop) => jobsWhere(shop, 'last_error is not null');

export function dueJobsDone(shop) {
  const noneIsDue = async () =>
    (await jobsWhere(shop, 'run_at < now() or last_error is not null')).length === 0;
  return vi.waitUntil(noneIsDue, { timeout: 90_000, interval: 250 });
}

/** No confirmed order is lost, none is doubled, and the operator's check finds all well. */
export async function expectSoundBooks(shop, confirmed) {
  const numbersOf = (orders) => orders.map(({ number }) => number).sort();
  expect(numbersOf(await shop.sql('select number from orders'))).toEqual(numbersOf(confirmed));
  await dueJobsDone(shop);
  const { code, stdout } = await shop.admin('check');
  expect(code, stdout).toBe(0);
}
