import { Command } from 'commander';
import { createSociety } from './cli/create-society';
import { demo } from './cli/demo';
import { serve } from './cli/serve';
import { readSettings } from './cli/settings';

const program = new Command('society-gate')
  .description('The gate and visitor server for housing societies')
  .addHelpText(
    'after',
    `
Settings, from the environment:
  PORT          port to listen on (3000)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      folder for the database, photos and secret (your user's data folder)
  DATABASE_URL  use this PostgreSQL instead of the embedded database
  SECRET        use this secret instead of the one made in DATA_DIR
  SMS_PER_DAY   most one-time codes sent in a day (5000)`,
  );

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(readSettings(process.env)));

program
  .command('demo')
  .description('serve a sample society from memory, to this machine only')
  .action(() => demo(readSettings(process.env)));

program
  .command('create-society')
  .description('make a society and invite its first office bearer')
  .requiredOption('--name <name>', "the society's name")
  .requiredOption('--city <city>', 'its city')
  .requiredOption('--pin <pin>', 'its 6-digit PIN code')
  .requiredOption('--admin-name <name>', "the office bearer's name")
  .requiredOption('--admin-phone <mobile>', "the office bearer's mobile number")
  .action((options) => createSociety(readSettings(process.env), options));

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exit(1);
});
