#!/usr/bin/env node
// The `travel-memory` command. Each action loads only its own code.

import { program } from 'commander';
import { exitOnOperatorError } from './foundation/errors';
import { readSettings, SETTINGS_HELP } from './foundation/settings';

const settings = () => readSettings(process.env);

program
  .name('travel-memory')
  .description('A social photo journal. With no command, serves the API and the browser app.')
  .addHelpText('after', SETTINGS_HELP)
  .helpCommand(false)
  .allowExcessArguments()
  .action(async () => {
    if (program.args.length > 0)
      program.error(`There is no command ${program.args[0]}. See --help.`);
    await (await import('./commands/serve')).serve(settings());
  });

program
  .command('backup <folder>')
  .description('copy the database and the photos to a new folder, also while serving')
  .action(async (folder: string) => (await import('./commands/backup')).backUp(settings(), folder));

program
  .command('restore <folder>')
  .description('load a backup into an empty set-up, before its server starts')
  .option('--allow-damaged', 'go on although some of its photos are missing or damaged')
  .action(async (folder: string, options: { allowDamaged?: boolean }) =>
    (await import('./commands/restore')).restore(settings(), folder, options),
  );

program
  .command('check')
  .description('report photos whose files are missing or damaged, and files that belong to nothing')
  .action(async () => (await import('./commands/check')).check(settings()));

program
  .command('reset-password <handle>')
  .description('give an account a new random password and end its sessions')
  .action(async (handle: string) =>
    (await import('./commands/resetPassword')).resetPassword(settings(), handle),
  );

await program.parseAsync().catch(exitOnOperatorError);
