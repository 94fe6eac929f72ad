import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { LibraryContext } from '@/storage/hooks';
import type { Library, StorageNotice } from '@/storage/library-types';
import { openLibrary } from '@/storage/open-library';
import { showProblem, showToast } from '@/ui/toast';
import { quoted } from '@/wording/names';
import { fail, succeed, type Result } from '@/yard/result';
import { loadAhead } from './load-ahead';
import { NotOpened } from './not-opened';

const AFTER_FIRST_SCREEN_MS = 100;
const AFTER_LAUNCH_MS = 5000;

void SplashScreen.preventAutoHideAsync();

function tell(notice: StorageNotice): void {
  switch (notice.kind) {
    case 'write-failed':
      return showProblem('Could not save. Your work is kept here, and saving will be tried again.');
    case 'write-recovered':
      return showToast('Everything is saved');
    case 'kept-as-copy':
      return showProblem(
        `Another tab changed this ${notice.what}. Yours is kept as ${quoted(notice.name)}.`,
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

  // Never closed: the library lasts as long as the process, which can outlive these screens.
  useEffect(() => void openLibrary().then(succeed, fail).then(setOpened), []);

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
    const library = opened.value;
    const timers = [
      setTimeout(() => void loadAhead(library), AFTER_FIRST_SCREEN_MS),
      // A plan that cannot be checked now is checked when it is loaded.
      setTimeout(() => void library.checkPlans().catch(() => undefined), AFTER_LAUNCH_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isShown, opened]);

  if (!isShown) return null;
  if (opened.ok) return <LibraryContext value={opened.value}>{children}</LibraryContext>;
  return <NotOpened error={opened.fault} onError={(error) => setOpened(fail(error))} />;
}
