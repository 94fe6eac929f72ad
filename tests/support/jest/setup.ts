jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
require('react-native-reanimated').setUpTests();
// The router's test library mocks Reanimated in a way that hangs gestures, so that is undone.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');

jest.mock('expo-sqlite', () => require('../../storage/expo-sqlite'));
jest.mock('expo-sqlite/kv-store', () => require('./kv-store'));
jest.mock('expo-print', () => require('./phone').expoPrint);
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('expo-sharing', () => require('./phone').expoSharing);
jest.mock('expo-document-picker', () => require('./phone').expoDocumentPicker);
jest.mock('expo-haptics', () => require('./phone').expoHaptics);
jest.mock('expo-keep-awake', () => require('./phone').expoKeepAwake);
jest.mock('expo-localization', () => require('./phone').expoLocalization);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The real library, remembered so that a relaunch can close it.
jest.mock('@/storage/open-library', () => {
  const { openLibrary } = jest.requireActual('@/storage/open-library');
  const opened = [];
  return {
    opened,
    openLibrary() {
      opened.push(openLibrary());
      return opened.at(-1);
    },
  };
});

beforeEach(() => require('./phone').resetPhone());
afterEach(() => require('./app').uninstall());
afterEach(() => require('./kv-store').forgetDrafts());
