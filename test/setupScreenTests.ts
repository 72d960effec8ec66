// Safe-area insets come from native code, so the provider is replaced by the library's own mock.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no UI thread, so Playwright covers animations and swipes. Both libraries, and their own
// mocks, load several hundred modules in each test file; these stubs load none.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  default: { View: 'View' },
  Easing: jest.requireActual('react-native').Easing,
  useSharedValue: (value) => ({ get: () => value, set: () => {} }),
  useAnimatedStyle: (createStyle) => createStyle(),
  withTiming: (value) => value,
  withRepeat: (value) => value,
  cancelAnimation: () => {},
}));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'View');

// Each SVG component becomes a host element of the same name, which renders much faster.
jest.mock('react-native-svg', () => new Proxy({}, { get: (_module, exportName) => exportName }));
