// Plays a scenario, and dies without warning just before the given write statement.
import { openLibrary } from '@/storage/open-library';
import { onStatement, resetDatabases } from './expo-sqlite';
import { scenarios } from './kill-scenarios';

const [folder, scenario, fatalWrite] = process.argv.slice(2);

resetDatabases(folder);
openLibrary().then(async (library) => {
  let writes = 0;
  onStatement((sql) => {
    const isWrite = /^(REPLACE|DELETE|COMMIT)/.test(sql);
    if (isWrite && writes++ === Number(fatalWrite)) process.kill(process.pid, 'SIGKILL');
  });
  await scenarios[scenario].act(library);
  await library.close();
});
