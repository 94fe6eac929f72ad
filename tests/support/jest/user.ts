/** Someone using the phone app. The browser has the same user, so that drivers work in both. */
import { act, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fill, press, relaunch, renderApp, runningLibrary, settle, uninstall } from './app';
import { phone, willChoose } from './phone';

const PATIENCE = { timeout: 3000 };

const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
const styleOf = (element) => StyleSheet.flatten(element.props.style) ?? {};
/** Where a track's cars or its plate lie in the drawing. */
const cornerOf = (element) => {
  if (styleOf(element).transformOrigin) return { x: 0, y: 0 };
  const { x, y } = cornerOf(element.parent);
  return { x: x + (styleOf(element).left ?? 0), y: y + (styleOf(element).top ?? 0) };
};

/** Nothing is laid out under Jest, so the finger's path comes from the board's own styles. */
async function dragCar(carName, trackName) {
  const car = await screen.findByRole('button', { name: carName });
  const track = await screen.findByRole('button', { name: trackName });
  const { layouts } = (await runningLibrary()).store.getState();
  const [, from] = nameOf(car).match(/, Track (.+?) position/);
  const { id } = [...layouts.values()]
    .flatMap(({ tracks }) => tracks)
    .find(({ name }) => name === from);
  const x = styleOf(car).left + 10;
  const at = (dy) => ({ x, y: 10 + dy, absoluteX: 100, absoluteY: 400 + dy });
  const end = at(cornerOf(track).y - cornerOf(car).y);
  await act(() => fireGestureHandler(getByGestureTestId(`drag ${id}`), [at(0), at(8), end, end]));
  await settle();
}

export const user = {
  tap: press,
  fill,
  dragCar,
  relaunch,
  sees: (text) => screen.findAllByText(text, {}, PATIENCE),
  /** Waits for something with this accessible name. */
  hears: (name) => screen.findAllByLabelText(name, {}, PATIENCE),
  /** Waits until the names that match are these, in order. */
  hearsOnly: (pattern, expected, { selected } = {}) =>
    waitFor(() => {
      const names = screen
        .queryAllByLabelText(pattern)
        .filter(({ props }) => !selected || props.accessibilityState?.selected)
        .map((element) => nameOf(element).match(pattern)[0]);
      expect(names).toEqual(expected);
    }, PATIENCE),

  async choosesFiles(button, files) {
    willChoose(files);
    await press(button);
  },

  /** Resolves to the file that reached the share sheet, as `{ name, text }`. */
  async takesFile(button) {
    await press(button);
    await waitFor(() => expect(phone.shared).toHaveLength(1), PATIENCE);
    return phone.shared.pop();
  },

  async reinstalls() {
    await uninstall();
    await renderApp();
  },

  readsField: (label, text) =>
    waitFor(() => expect(screen.getByLabelText(label).props.value).toBe(text), PATIENCE),

  /** Checks the text of the PDF that reached the share sheet. */
  async readsSheet(patterns) {
    await waitFor(() => expect(phone.shared).toHaveLength(1), PATIENCE);
    const { name, mimeType, text } = phone.shared.pop();
    expect([name, mimeType]).toEqual([expect.stringMatching(/\.pdf$/), 'application/pdf']);
    const words = text.replace(/<style[^]*?<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
    for (const pattern of patterns) expect(words).toMatch(pattern);
  },
};
