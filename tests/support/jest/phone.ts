/** Stand-ins for the phone's own services. Files go through expo-file-system's in-memory mock. */
import { File, Paths } from 'expo-file-system';
import { useEffect } from 'react';
import { Dimensions, Platform } from 'react-native';

/** What the app has asked of the phone since the test began. */
export const phone = {
  /** `{ html, width, height, ... }` for each PDF made. */
  printed: [],
  /** `{ name, text, mimeType, ... }` for each share sheet opened. A PDF's text is its HTML. */
  shared: [],
  haptics: [],
  /** The tags that are keeping the screen awake. */
  awake: new Set(),
};

let locale;
let fileCount = 0;

/** Call before `renderApp`. */
export function setLocale(languageTag) {
  const { language, region } = new Intl.Locale(languageTag);
  const decimalSeparator = (0.5).toLocaleString(languageTag)[1];
  locale = { languageTag, languageCode: language, regionCode: region, decimalSeparator };
}

export function setWindow({ width = 390, height = 844, fontScale = 1 } = {}) {
  const size = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: size, screen: size });
}

function fileIn(folder, content) {
  const file = new File(folder, `file-${++fileCount}`);
  file.create({ intermediates: true });
  file.writeSync(content);
  return file.uri;
}

/** A module's own file. In Expo Go on Android it lies where the app cannot read it. */
const cacheFile = (content) =>
  Platform.OS === 'android' ? 'file:///expo-go/cache/file' : fileIn(Paths.cache, content);

const defaults = {
  async printToFileAsync(options) {
    phone.printed.push(options);
    const base64 = options.base64 ? Buffer.from(options.html).toString('base64') : undefined;
    return { uri: cacheFile(options.html), base64, numberOfPages: 1 };
  },
  async shareAsync(uri, options) {
    const name = decodeURIComponent(uri.split('/').pop());
    phone.shared.push({ name, text: await new File(uri).text(), ...options });
  },
  getDocumentAsync: async () => ({ canceled: true, assets: null }),
};

// Each is a `jest.fn`, so that a test can make it fail: `printToFileAsync.mockRejectedValueOnce()`.
export const expoPrint = { printToFileAsync: jest.fn() };
export const expoSharing = { shareAsync: jest.fn() };

export const expoDocumentPicker = { getDocumentAsync: jest.fn() };

/** What the user will choose in the next file picker, each as `{ name, text }`. The text may be bytes. */
export function willChoose(files) {
  expoDocumentPicker.getDocumentAsync.mockImplementationOnce(
    async ({ copyToCacheDirectory = true }) => ({
      canceled: false,
      assets: files.map(({ name, text }) => ({
        name,
        uri: copyToCacheDirectory ? cacheFile(text) : fileIn('content://provider/document', text),
      })),
    }),
  );
}

export const expoHaptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  impactAsync: async (style) => void phone.haptics.push(style),
  notificationAsync: async (type) => void phone.haptics.push(type),
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.awake.add(tag),
  deactivateKeepAwake: async (tag) => void phone.awake.delete(tag),
  useKeepAwake: function useKeepAwake(tag) {
    useEffect(() => {
      phone.awake.add(tag);
      return () => void phone.awake.delete(tag);
    }, [tag]);
  },
};

export const expoLocalization = { getLocales: () => [locale], useLocales: () => [locale] };

export function resetPhone() {
  Object.assign(phone, { printed: [], shared: [], haptics: [], awake: new Set() });
  const calls = { ...expoPrint, ...expoSharing, ...expoDocumentPicker };
  for (const [name, call] of Object.entries(calls)) {
    call.mockReset().mockImplementation(defaults[name]);
  }
  for (const entry of Paths.cache.list()) entry.delete();
  setLocale('en-US');
  setWindow();
}

setLocale('en-US');
