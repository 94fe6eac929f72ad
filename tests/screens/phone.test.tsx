/** What only a phone does, and so no browser test can guard. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { failWrites } from '../storage/expo-sqlite';
import { backupOf, car, move, seeCars, track } from '../support/drivers';
import { renderApp, seed, settle, touch } from '../support/jest/app';
import { phone, setWindow } from '../support/jest/phone';
import { user } from '../support/jest/user';
import { crowdedYard, makeLayout, makePlan, move as step } from '../support/yards';

const PLANNER = '/planner?plan=plan';
const EDITOR = '/layout?id=layout';
const isIos = Platform.OS === 'ios';

async function openOn(url, { layout, plan } = {}) {
  await seed({ layout: makeLayout(layout), plans: [makePlan(plan)] });
  await renderApp(url);
}
const TIGHT = { layout: { tracks: { A: 100, B: 20 } } };
const TWO_STEPS = { plan: { moves: [step('A', 'B', 'X'), step('A', 'B', 'Y')] } };

const button = (name) => screen.findByRole('button', { name });
const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parent)] : []);
const nativeViews = (type) => screen.container.queryAll((element) => element.type === type);
const isAnimated = ({ props }) => props.jestAnimatedStyle !== undefined;

afterEach(() => jest.restoreAllMocks());

describe('dialogs', () => {
  if (!isIos) {
    test('Back closes a dialog, and only then the screen', async () => {
      const back = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await openOn('/');
      await user.tap('Plans for Mill Yard');
      await user.tap('More for Morning local');
      await back();
      await settle();
      expect(screen.queryByText('Duplicate')).toBeNull();
      await button('New plan');
      await back();
      await button('New layout');
    });
  }

  test('a field in a dialog is never given back the text from before a key', async () => {
    const { render } = TextInput.prototype;
    const drawn = [];
    jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
      if (this.props['aria-label'] === 'Plan name') drawn.push({ input: this, ...this.props });
      return render.call(this);
    });
    await openOn(PLANNER);
    await user.tap('More');
    await user.tap(/^Rename/);
    const { input, onChangeText } = drawn.splice(0).at(-1);
    // The real input draws itself at each key, and retypes any `value` that is not what it holds.
    await act(() => {
      onChangeText('Morning locals');
      input.forceUpdate();
    });
    expect(new Set(drawn.map(({ value }) => value))).toEqual(new Set(['Morning locals']));
  });

  test('a dialog takes the keyboard from the field behind it', async () => {
    await openOn(EDITOR);
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await user.tap('Convert Lead length');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('the second of a double tap neither closes a dialog nor starts typing in it', async () => {
    const at = (timestamp) => ({ nativeEvent: { pageX: 300, pageY: 400, timestamp } });
    await openOn(EDITOR);
    const time = await touch(await button('Convert Lead length'));
    const field = await screen.findByLabelText('Amount');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await fireEvent(field, 'pressIn', at(time + 150));
    await fireEvent(field, 'focus');
    expect(dismiss).toHaveBeenCalledTimes(1);
    const scrim = ancestorsOf(field).find(({ props }) => props.onAccessibilityEscape).parent
      .children[1];
    await touch(scrim, time + 150);
    screen.getByLabelText('Amount');
    await touch(scrim);
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});

describe('the keyboard', () => {
  test('a length gets keys for decimals, and a name gets letters', async () => {
    await openOn(EDITOR);
    const keysFor = (label) => screen.getByLabelText(label).props.keyboardType;
    for (const label of ['Lead length', 'Track 1 length', 'Car 1 clearance']) {
      expect(keysFor(label)).toBe(isIos ? 'numbers-and-punctuation' : 'decimal-pad');
    }
    expect(keysFor('Car 1 label')).toBe('default');
  });

  test('Save rises with it, and so do a dialog’s buttons', async () => {
    const resting = useReanimatedKeyboardAnimation();
    const height = makeMutable(0);
    useReanimatedKeyboardAnimation.mockReturnValue({ ...resting, height });
    const liftOf = async (name) =>
      ancestorsOf(await button(name))
        .filter(isAnimated)
        .map((view) => getAnimatedStyle(view).paddingBottom);
    await openOn(EDITOR);
    await act(() => height.set(-300));
    await settle();
    expect(await liftOf('Save')).toEqual([300]);
    await user.tap('Convert Lead length');
    expect(await liftOf('Fill in')).toEqual([300]);
    useReanimatedKeyboardAnimation.mockReturnValue(resting);
  });
});

describe('gestures', () => {
  test('only a swipe from the edge goes back', async () => {
    await openOn(PLANNER);
    const [stacked] = ancestorsOf(await button('Undo')).filter(({ type }) => type === 'RNSScreen');
    expect(String(stacked.props.fullScreenSwipeEnabled)).toBe('false');
  });

  test('swiping a layout to the left asks to delete it', async () => {
    // Nothing is laid out under Jest, and the row measures how far it may open.
    jest
      .spyOn(require('react-native-reanimated/src/platformFunctions/measure'), 'measure')
      .mockReturnValue({ pageX: 0 });
    await openOn('/');
    const row = ancestorsOf(await button(/^Mill Yard, /));
    const { onGestureHandlerStateChange, handlerTags } = row.findLast(
      ({ props }) => props.handlerTags,
    ).props;
    await fireEvent(
      row.find(({ props }) => props.onLayout),
      'layout',
      { nativeEvent: { layout: { width: 390 } } },
    );
    const swipe = (oldState, state, translationX) =>
      act(() => {
        const handlerData = { translationX, velocityX: 0 };
        onGestureHandlerStateChange({
          nativeEvent: { handlerTag: handlerTags[0], oldState, state, handlerData },
        });
      });
    await swipe(State.BEGAN, State.ACTIVE, -10);
    await swipe(State.ACTIVE, State.END, -100);
    await user.sees('Its 1 plan will be lost: “Morning local”.');
    await user.tap('Delete');
    await user.sees('No layouts yet');
  });

  test('a long row pans by its button, and draws the cars that come into view', async () => {
    await seed(crowdedYard(2, 90));
    await renderApp(PLANNER);
    const across = ancestorsOf(await button(car('C1'))).find(({ props }) => props.horizontal);
    const scrollTo = ScrollView.prototype.scrollTo.mockClear();
    await user.tap('Pan right');
    expect(scrollTo.mock.lastCall[0].x).toBeGreaterThan(100);
    expect(screen.queryByLabelText(car('C70'))).toBeNull();
    await fireEvent.scroll(across, { nativeEvent: { contentOffset: { x: 2000, y: 0 } } });
    await user.hears(car('C70'));
    expect(screen.queryByLabelText(car('C1'))).toBeNull();
  });

  test('the slider shows any step', async () => {
    await openOn('/history?plan=plan', TWO_STEPS);
    const slider = await screen.findByLabelText('Step');
    expect(slider.props).toMatchObject({ value: 2, maximumValue: 2, step: 1 });
    await fireEvent(slider, 'change', { nativeEvent: { value: 1 } });
    await seeCars(user, { A: 'YZ', B: 'X' });
  });
});

describe('outcomes', () => {
  test('VoiceOver and TalkBack press a control with no touch', async () => {
    await openOn(PLANNER);
    await fireEvent(await button(car('X')), 'accessibilityTap');
    await fireEvent(await button(track('B')), 'click', { nativeEvent: {} });
    await user.hears(/^Car X, Track B/);
  });

  test('a screen reader hears a choice, a block and a move', async () => {
    await openOn(PLANNER, TIGHT);
    const { mock } = AccessibilityInfo.announceForAccessibility.mockClear();
    await move(user, 'Y', 'B');
    await move(user, 'X', 'B');
    expect(mock.calls.flat()).toEqual([
      expect.stringMatching(/^X,\s?Y chosen$/),
      'Track B lacks 6 cm',
      'X chosen',
      'Moved X to Track B',
    ]);
  });

  test('a block and a move feel different', async () => {
    await openOn(PLANNER, TIGHT);
    await move(user, 'Y', 'B');
    await move(user, 'X', 'B');
    expect(phone.haptics).toEqual(['warning', 'light']);
  });

  test('a band grows round a chosen cut, and the cut slides home', async () => {
    const now = (views, key) =>
      views.flatMap((view) => getAnimatedStyle(view).transform?.[0]?.[key] ?? []);
    const band = () => now(screen.container.queryAll(isAnimated), 'scaleX');
    const ride = () => now(screen.container.queryAll(isAnimated), 'translateX').filter(Boolean);
    await openOn(PLANNER);
    await touch(await button(car('X')));
    expect(band()[0]).toBeLessThan(1);
    await settle(300);
    expect(band()).toEqual([1]);
    await user.tap(track('B'));
    expect(ride()[0]).toBeLessThan(0);
    await settle(300);
    expect(ride()).toEqual([]);
  });

  test('a toast opens no window of its own, which would hold VoiceOver', async () => {
    await openOn(PLANNER, TIGHT);
    await move(user, 'Y', 'B');
    await user.sees('Track B lacks 6 cm');
    expect(nativeViews('RNSFullWindowOverlay')).toEqual([]);
  });
});

describe('the system', () => {
  test('text follows its size setting', async () => {
    await renderApp();
    const size = () => StyleSheet.flatten(screen.getByText(/^Measure your/).props.style).fontSize;
    const usual = size();
    await act(() => setWindow({ fontScale: 2 }));
    expect(size()).toBe(2 * usual);
  });

  test('the screen stays awake in Run, and nowhere else', async () => {
    await openOn(PLANNER, TWO_STEPS);
    await user.hears('Undo');
    expect(phone.awake.size).toBe(0);
    await user.tap('Run');
    expect(phone.awake.size).toBe(1);
    await user.tap('Close');
    expect(phone.awake.size).toBe(0);
  });

  test('a failed write is tried again on going to the background', async () => {
    await openOn(PLANNER);
    await user.hears('Undo');
    failWrites();
    await move(user, 'Y', 'B');
    // Long enough that the next timed try is many seconds away.
    await settle(32_000);
    failWrites(false);
    screen.getByText(/^Not saved yet/);
    const { calls, results } = AppState.addEventListener.mock;
    const listeners = calls.filter((_, at) => results[at].value.remove.mock.calls.length === 0);
    await act(() => listeners.forEach(([, listener]) => listener('background')));
    await settle();
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  test('a chosen file is read, and a PDF shared with one margin, in Expo Go too', async () => {
    await renderApp();
    await user.choosesFiles('Import', [backupOf({ layout: makeLayout(), plans: [makePlan()] })]);
    await user.tap('Add');
    await user.tap('Plans for Mill Yard');
    await user.tap(/^Morning local, /);
    const { text } = await user.takesFile('Export PDF');
    const cssMargin = Number(text.match(/@page {[^}]*margin: (\d+)pt/)[1]);
    // Android ignores the option.
    expect(cssMargin + (isIos ? phone.printed[0].margins.left : 0)).toBe(40);
  });
});
