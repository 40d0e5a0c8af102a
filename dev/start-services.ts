import { readAddresses, urlOf } from './addresses';
import { startServices } from './services';
import { printSignInCodes, runCommand } from './terminal';

await runCommand(async (keep, stopped) => {
  const { host, ports } = readAddresses(process.env);
  const services = keep(await startServices({ host, ports, publicUrl: urlOf(host, ports.api) }));

  // Every line is a setting or a comment, so that all of it can be pasted into .env.
  const comment = (line: string): void => console.log(`# ${line}`);
  comment('Put these in .env beside your DATABASE_URL, then run `npm start`.');
  for (const [name, value] of Object.entries(services.variables)) console.log(`${name}=${value}`);
  comment(`The mailbox is at ${services.consoleUrl}. Ctrl-C stops the stand-ins.`);
  printSignInCodes(services.mailbox, comment);
  await stopped;
});
