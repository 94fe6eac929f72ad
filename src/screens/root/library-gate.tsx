import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { LibraryContext } from '@/storage/hooks';
import type { Library, StorageNotice } from '@/storage/library-types';
import { openLibrary } from '@/storage/open-library';
import { Button } from '@/ui/button';
import { showProblem, showToast } from '@/ui/toast';
import { fail, succeed, type Result } from '@/yard/result';
import { loadAhead } from './load-ahead';
import { Trouble } from './trouble';

const AFTER_FIRST_SCREEN_MS = 100;

void SplashScreen.preventAutoHideAsync();

function tell(notice: StorageNotice): void {
  switch (notice.kind) {
    case 'write-failed':
      return showProblem('Could not save. Your work is kept here, and saving will be tried again.');
    case 'write-recovered':
      return showToast('Everything is saved');
    case 'kept-as-copy':
      return showProblem(
        `Another tab changed this ${notice.what}. Yours is kept as “${notice.name}”.`,
      );
  }
}

interface LibraryGateProps {
  /** Whatever else the first screen waits for. */
  isReady: boolean;
  children: ReactNode;
}

/** Opens the stored work, and shows nothing that could write until it is open. */
export function LibraryGate({ isReady, children }: LibraryGateProps): ReactElement | null {
  const [opened, setOpened] = useState<Result<Library, unknown>>();

  useEffect(() => {
    const opening = openLibrary().then(succeed, fail);
    void opening.then(setOpened);
    return () => void opening.then((result) => (result.ok ? result.value.close() : undefined));
  }, []);

  useEffect(() => {
    if (!opened?.ok) return;
    const stopTelling = opened.value.onNotice(tell);
    // The app may never come back from the background, so failed writes get one more try first.
    const subscription = AppState.addEventListener('change', () => void opened.value.flush());
    return () => {
      stopTelling();
      subscription.remove();
    };
  }, [opened]);

  const isShown = isReady && opened !== undefined;
  useEffect(() => {
    if (!isShown) return;
    SplashScreen.hide();
    if (!opened.ok) return;
    const timer = setTimeout(() => void loadAhead(opened.value), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [isShown, opened]);

  if (!isShown) return null;
  if (opened.ok) return <LibraryContext value={opened.value}>{children}</LibraryContext>;
  return (
    <Trouble
      title="Your layouts could not be opened"
      detail="They have been left untouched. Free some storage or update the app, and try again."
      error={opened.fault}
    >
      <Button label="Try again" kind="primary" onPress={() => void reloadAppAsync()} />
    </Trouble>
  );
}
