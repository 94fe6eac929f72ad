/** Runs inside the Hermes VM: reads each set of files as far as its preview. */
import { importFiles } from './read';

const bytesOf = (latin1) => {
  const bytes = new Uint8Array(latin1.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = latin1.charCodeAt(at);
  return bytes;
};

export async function main(sets, print) {
  for (const { files, ...options } of sets) {
    const sources = files.map(({ name, latin1 }) => ({ name, bytes: bytesOf(latin1) }));
    const began = Date.now();
    const read = await importFiles(sources, options).catch((error) => ({ error: error.stack }));
    print(JSON.stringify({ read, ms: Date.now() - began }));
  }
}
