import { freePort, readAddresses } from './addresses';
import { startExpo } from './expo-server';
import { LOGINS } from './logins';
import { startPracticeShop, type PracticeShop } from './practice-shop';
import { printSignInCodes, runCommand } from './terminal';

await runCommand(async (keep, stopped) => {
  const { host, ports } = readAddresses(process.env);
  const databaseUrl = process.env.DEV_DATABASE_URL || undefined;
  for (const port of Object.values(ports)) await freePort(host, port);

  const expo = keep(startExpo({ host, ports }));
  const shop = keep(await startPracticeShop({ host, ports, databaseUrl }));
  printSignInCodes(shop.mailbox, console.log);
  console.log(directions(shop, databaseUrl));

  void expo.bundled.then((isBundled) => {
    if (isBundled) console.log(`\nJabita is ready: open ${shop.appUrl}\n`);
  });
  await expo.runUntil(stopped);
});

function directions({ appUrl, apiUrl, consoleUrl }: PracticeShop, databaseUrl?: string): string {
  return `
  App       ${appUrl}
  Console   ${consoleUrl}   mailbox, failures, bank statements
  API       ${apiUrl}
  Data      ${databaseUrl ? 'in PostgreSQL, at DEV_DATABASE_URL' : 'in memory, until you stop'}
  Sign in   as ${LOGINS.sender}, ${LOGINS.staff} or anyone new: the code is printed here

  Bundling the app, which takes about a minute the first time. Ctrl-C stops everything.
`;
}
