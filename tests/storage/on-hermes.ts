/** Runs inside the Hermes VM. It has no SQLite, so RxDB's memory storage stands in. */
import './react-native-globals';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { openLibraryOn } from '@/storage/library/library';
import { contentsOf, layout, otherYard, plan, shuttle } from './samples';

const platform = {
  databaseName: 'hermes',
  openBackend: async () => ({ storage: getRxStorageMemory(), close: async () => {} }),
  holdsLayouts: { read: async () => false, write: async () => {} },
  isShared: false,
};

async function saveAndRelaunch() {
  const first = await openLibraryOn(platform);
  first.saveLayout(layout);
  first.savePlan(plan);
  first.savePlan(shuttle(plan));
  await first.addAll([otherYard('gone'), otherYard('other')]);
  first.deleteLayout('gone');
  await first.close();
  const second = await openLibraryOn(platform);
  const contents = await contentsOf(second);
  await second.close();
  return contents;
}

export function main(_, print) {
  saveAndRelaunch().then(
    (contents) => print(JSON.stringify(contents)),
    (error) => print(JSON.stringify(error.stack)),
  );
}
