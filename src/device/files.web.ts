import { getDocumentAsync } from 'expo-document-picker';
import { FILE_TYPES, type ChosenFile, type OutgoingFile } from './file-types';

export async function chooseFiles(multiple: boolean): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ name, uri, file }) => {
    URL.revokeObjectURL(uri);
    return { name, size: file!.size, bytes: async () => new Uint8Array(await file!.arrayBuffer()) };
  });
}

let link: HTMLAnchorElement | undefined;

/** Downloads the file. Its address stays valid until the next, since some browsers ask first. */
export async function shareFile({ name, type, text }: OutgoingFile): Promise<void> {
  if (link) URL.revokeObjectURL(link.href);
  link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
}
