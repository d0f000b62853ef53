jest.mock("@react-native-async-storage/async-storage", () => require("./asyncStorage.js"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => new Uint8Array(require("node:crypto").randomBytes(count)),
}));
jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: "light" },
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: () => "livecricket://" }));
jest.mock("uniwind", () => ({
  Uniwind: { setTheme: jest.fn() },
  ScopedTheme: ({ children }) => children,
  useUniwind: () => ({ theme: "light" }),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => "white") : "white"),
}));
jest.mock("expo-file-system", () => require("./sentFiles.js"));
jest.mock("expo-sharing", () => require("./sentFiles.js"));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "iVBORw0KGgo=") }));
