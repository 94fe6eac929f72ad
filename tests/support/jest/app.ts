/** The whole app under Jest: the real routes over the real storage, on a real SQLite file. */
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { opened, openLibrary } from '@/storage/open-library';
import { resetDatabases } from '../../storage/expo-sqlite';

let app;

/** Stores layouts with their plans, each as `{ layout, plans }`. Call before `renderApp`. */
export async function seed(...items) {
  const library = await openLibrary();
  await library.addAll(items.map(({ layout, plans = [] }) => ({ layout, plans })));
  await quit();
}

/** Launches the app at a link, and resolves once its storage is open. Timers are fake from here. */
export async function renderApp(url = '/') {
  app = await renderRouter('src/app', { initialUrl: url });
  await settle();
  await act(() => Promise.allSettled(opened));
  await settle();
  return app;
}

export async function relaunch(url = '/') {
  await quit();
  return renderApp(url);
}

/** Starts the screens again in the same process, as Android does when it recreates the activity. */
export async function restartScreens(url = '/') {
  await cleanup();
  return renderApp(url);
}

/** The running app's library, for reading what it holds. */
export const runningLibrary = () => opened.at(-1);

/** Lets time pass, so that loads, saves and animations end. */
export const settle = (milliseconds = 100) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

let clock = 0;

/** A finger's tap on a control. Unless `time` says otherwise, it is long after the last. */
export async function touch(control, time = (clock += 10_000)) {
  const at = (timestamp) => ({ nativeEvent: { pageX: 300, pageY: 400, timestamp } });
  await fireEvent(control, 'responderGrant', at(time));
  await fireEvent(control, 'responderRelease', at(time + 10));
  return time;
}

/** Presses what has this accessible name, once it is there. */
export async function press(name, role = 'button') {
  await touch(await screen.findByRole(role, { name }));
  await settle();
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

async function quit() {
  await cleanup();
  // RxDB waits on timers as it closes.
  if (app) jest.setTimerTickMode({ mode: 'nextAsync' });
  for (const { value: library } of await Promise.allSettled(opened.splice(0))) {
    await library?.close();
  }
  if (app) jest.setTimerTickMode({ mode: 'manual' });
  app = undefined;
  jest.useRealTimers();
}

export async function uninstall() {
  await quit();
  resetDatabases();
}
