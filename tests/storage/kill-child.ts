// Plays a scenario, and dies without warning just before the given write statement.
import { openLibrary } from '@/storage/open-library';
import { onStatement, resetDatabases } from './expo-sqlite';
import { scenarios } from './kill-scenarios';

const [folder, scenario, fatalWrite] = process.argv.slice(2);

resetDatabases(folder);
let writes = 0;
/** A kill anywhere in a transaction is the same as one just before its COMMIT. */
function dieAtFatalWrite(sql) {
  const isWrite = /^\s*(DELETE|COMMIT|INSERT)/.test(sql);
  if (isWrite && writes++ === Number(fatalWrite)) process.kill(process.pid, 'SIGKILL');
}

// With no scenario, the writes are those of opening the database.
if (!scenario) onStatement(dieAtFatalWrite);
openLibrary().then(async (library) => {
  onStatement(dieAtFatalWrite);
  await scenarios[scenario]?.act(library);
  await library.close();
});
