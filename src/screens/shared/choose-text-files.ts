import { chooseFiles } from '@/device/files';
import { checkSize, type FileRefusal, type TextFile } from '@/transfer/files';
import { showProblem } from '@/ui/toast';
import { fail, succeed, type Result } from '@/yard/result';

export type Chosen = Result<TextFile[], FileRefusal>;

async function choose(multiple: boolean): Promise<Chosen | null> {
  const chosen = await chooseFiles(multiple);
  if (chosen.length === 0) return null;
  for (const { name, size } of chosen) {
    const refusal = checkSize(name, size);
    if (refusal) return fail({ ...refusal, fileName: name });
  }
  const files = [];
  for (const { name, bytes } of chosen) {
    files.push({ name, text: new TextDecoder().decode(await bytes()) });
  }
  return succeed(files);
}

/** Opens the system's file picker. Null when the user cancels, or has been told of a failure. */
export const chooseTextFiles = (multiple: boolean): Promise<Chosen | null> =>
  choose(multiple).catch(() => {
    showProblem('The file could not be opened');
    return null;
  });
