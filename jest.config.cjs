const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULES = "uniwind|uuid|p-limit|yocto-queue|@noble";

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/testing/app/nativeMocks.js"],
    // As Metro calls Babel, so that the tests run what React Compiler ships.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: { "\\.css$": "<rootDir>/testing/app/noStyles.js" },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`)
    ),
    fakeTimers: { enableGlobally: true },
  })),
};
