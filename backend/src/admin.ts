import { grantStaff, revokeStaff } from './commands/change-role';
import { check } from './commands/check';
import { importCatalog } from './commands/import-catalog';
import { CommandError, runCommand } from './commands/run-command';
import { readSettings } from './settings/read-settings';
import type { Settings } from './settings/settings';

interface Command {
  name: string;
  argument?: string;
  about: string;
  run(settings: Settings, argument: string): Promise<void>;
}

const COMMANDS: Command[] = [
  { name: 'grant-staff', argument: 'EMAIL', about: 'make someone staff', run: grantStaff },
  { name: 'revoke-staff', argument: 'EMAIL', about: 'take that back', run: revokeStaff },
  {
    name: 'import-catalog',
    argument: 'DIR',
    about: 'import categories.csv, products.csv and pictures/',
    run: importCatalog,
  },
  { name: 'check', about: 'try the services, find stuck work, verify the ledgers', run: check },
];

const USAGE = [
  'Usage: npm run admin -- COMMAND',
  ...COMMANDS.map(({ name, argument = '', about }) => `  ${name} ${argument}`.padEnd(24) + about),
].join('\n');

await runCommand(async () => {
  const [name = 'help', ...given] = process.argv.slice(2);
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);

  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command || given.length !== (command.argument ? 1 : 0)) throw new CommandError(USAGE);
  await command.run(readSettings(process.env), given[0] ?? '');
});
