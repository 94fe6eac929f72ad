import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_TYPES, type ChosenFile, type OutgoingFile } from './file-types';

/** Empties a folder of the cache, so that users' files do not pile up there. */
export function freshFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

/** Resolves to none when the user cancels. Every type is offered: providers mislabel CSV and XML. */
export async function chooseFiles(multiple: boolean): Promise<ChosenFile[]> {
  freshFolder('DocumentPicker');
  // Android's copy would lie outside the folders that Expo Go lets an app read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, bytes: () => file.bytes() };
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
