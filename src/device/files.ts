import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type ChosenFile, type OutgoingFile } from './file-types';

/** Empties a folder of the cache, so that users' files do not pile up there. */
function freshFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

/** Resolves to none when the user cancels. Every type is offered: providers mislabel CSV and XML. */
export async function chooseFiles(multiple: boolean): Promise<ChosenFile[]> {
  freshFolder('DocumentPicker');
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return { name, size: copy.size, bytes: () => copy.bytes() };
  });
}

/** A place for a file to be shared. It stays until the next, since the receiver may read it late. */
export const outgoingFile = (name: string): File => new File(freshFolder('Outgoing'), name);

/** Opens the share sheet. A cancelled share resolves like any other. */
export async function shareFile({ name, type, text }: OutgoingFile): Promise<void> {
  const file = outgoingFile(name);
  await file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
}
