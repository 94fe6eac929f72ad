import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import {
  DamagedFileError,
  NewerFormatError,
  OlderTabError,
  setDamagedFileAside,
} from '@/storage/open-failures';
import { Button } from '@/ui/button';
import { Trouble } from './trouble';

function adviceFor(error: unknown): string {
  if (error instanceof NewerFormatError) return 'Update the app to open them.';
  if (error instanceof OlderTabError) return 'Close the app’s other tabs, and try again.';
  return error instanceof DamagedFileError
    ? 'Their file is damaged. You can set it aside, start with an empty one, and import a backup.'
    : 'Free some storage, and try again.';
}

interface NotOpenedProps {
  error: unknown;
  onError(error: unknown): void;
}

/** Says why the stored work would not open, and gives a way on. */
export function NotOpened({ error, onError }: NotOpenedProps): ReactElement {
  const restart = (): void => void reloadAppAsync();
  return (
    <Trouble
      title="Your layouts could not be opened"
      detail={`They have been left untouched. ${adviceFor(error)}`}
      error={error}
    >
      <Button label="Try again" kind="primary" onPress={restart} />
      {error instanceof DamagedFileError && (
        <Button
          label="Set it aside and start empty"
          onPress={() => void setDamagedFileAside().then(restart, onError)}
        />
      )}
    </Trouble>
  );
}
