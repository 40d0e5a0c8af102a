import { runCommand } from './commands/run-command';
import { serve } from './commands/serve';
import { readSettings } from './settings/read-settings';

await runCommand(() => serve(readSettings(process.env)));
