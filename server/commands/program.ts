import { Command, Option } from 'commander';

import { version } from '@/package.json';

import { DATE_ORDERS } from '../readers/table/date-order';
import * as parse from './arguments';

const IMPORT_HELP = `
Files and sheets are named after their lists: school, accounts, students, links, teachers,
slots, entries, changes, holidays, weeks, specialDays, attendance, remarks.
deleted-students.csv and so on remove rows.
Nothing is loaded if any row is wrong, and loading the same files again changes nothing.

Examples:
  school-diary import oakfield ./export --dry-run
  school-diary import oakfield ./export --complete
  school-diary import oakfield timetable.xml --from 2027-02-01
  school-diary import oakfield entries.csv attendance.csv --date-order dmy
  school-diary import oakfield records.json`;

const SERVE_HELP = `
Google sign-in needs --google-client-id, --public-url and GOOGLE_CLIENT_SECRET.
The secret has no flag, since other users of a machine can read a command line.`;

const FIRST_STEPS = `
To run a school:
  school-diary enrol oakfield
  school-diary import oakfield ./export
  school-diary serve`;

function portOption(): Option {
  return new Option('--port <number>', 'the port to listen on; 0 takes a free one')
    .argParser(parse.parsePort)
    .default(8080);
}

function hostOption(): Option {
  return new Option('--host <address>', 'the address to listen on')
    .argParser(parse.parseHost)
    .default('127.0.0.1');
}

function databaseCommand(program: Command, usage: string, description: string): Command {
  const database = new Option('--database <file|url>', 'a SQLite file, or a postgres:// address')
    .env('DATABASE_URL')
    .default('school-diary.db');
  return program.command(usage).description(description).addOption(database);
}

/** Each command's code is imported when it runs, so none pays for another's libraries. */
export function createProgram(): Command {
  const program = new Command('school-diary')
    .description("School Diary's server: the API, the web app and the schools' records.")
    .version(version)
    .showHelpAfterError('Add --help to see how to use this command.')
    .addHelpText('after', FIRST_STEPS);

  program
    .command('demo')
    .description('serve a generated school from memory; nothing is saved')
    .addOption(portOption())
    .addOption(hostOption())
    .option('--records <file>', 'serve this records document instead; repeatable', parse.collect)
    .option('--now <time>', "start the server's clock at this ISO time", parse.parseInstant)
    .action(async (options) => (await import('./demo')).demo(options));

  databaseCommand(program, 'serve', 'serve the enrolled schools until stopped')
    .addOption(portOption().env('PORT'))
    .addOption(hostOption().env('LISTEN_HOST'))
    .addOption(
      new Option('--public-url <url>', 'the HTTPS address that families use')
        .argParser(parse.parsePublicUrl)
        .env('PUBLIC_URL'),
    )
    .addOption(
      new Option('--trust-proxy <list>', 'proxies whose X-Forwarded headers are believed')
        .argParser(parse.parseProxies)
        .env('TRUST_PROXY'),
    )
    .addOption(
      new Option('--google-client-id <id>', "the Google OAuth client's id").env('GOOGLE_CLIENT_ID'),
    )
    .addHelpText('after', SERVE_HELP)
    .action(async (options) => (await import('./serve')).serve(options));

  databaseCommand(program, 'enrol <school-id>', 'add a school and print its key, once').action(
    async (schoolId, options) => (await import('./keys')).enrol(schoolId, options),
  );

  databaseCommand(program, 'replace-key <school-id>', 'print a new key and end the old one').action(
    async (schoolId, options) => (await import('./keys')).replaceKey(schoolId, options),
  );

  databaseCommand(program, 'import', "load a school's records")
    .argument('<school-id>', 'the id that the school was enrolled with')
    .argument(
      '<paths...>',
      'one JSON records document, or CSV, Excel, Untis and aSc files and folders of them',
    )
    .option('--dry-run', 'check and report, but change nothing')
    .addOption(
      new Option('--partial', 'keep the students, accounts and slots left out').conflicts(
        'complete',
      ),
    )
    .option('--complete', 'withdraw the students, accounts and slots left out')
    .option('--withdraw-many', 'confirm a mass withdrawal or deletion')
    .option('--from <date>', "an Untis or aSc timetable's first day; else today", parse.parseDate)
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2027').choices(DATE_ORDERS))
    .option('--encoding <name>', "the files' text encoding", parse.parseEncoding, 'utf-8')
    .option('--ignore-column <[file:]name>', 'leave this column out; repeatable', parse.collect)
    .addHelpText('after', IMPORT_HELP)
    .action(async (id, paths, options) => (await import('./import')).runImport(id, paths, options));

  databaseCommand(program, 'backup <file>', 'copy the database to a new file, even in use').action(
    async (file, options) => (await import('./backup')).backup(file, options),
  );

  return program;
}
