#!/usr/bin/env node
import { messageOf } from './commands/errors';
import { createProgram } from './commands/program';

createProgram()
  .parseAsync()
  .catch((error: unknown) => {
    console.error(`error: ${messageOf(error)}`);
    process.exitCode = 1;
  });
