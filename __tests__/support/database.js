import { execFileSync } from 'node:child_process';

import { getDatabaseUrl } from './server';

const PSQL_OPTIONS = [
  '--no-psqlrc',
  '--quiet',
  '--tuples-only',
  '--no-align',
  '--set=ON_ERROR_STOP=1',
];

/** Runs SQL on the dev server's database, for state that no route reads or writes. */
export function runSql(sql) {
  return execFileSync('psql', [...PSQL_OPTIONS, getDatabaseUrl()], {
    input: sql,
    encoding: 'utf8',
  });
}
