const { readdirSync } = require("node:fs");
const { join } = require("node:path");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const TESTS = ["**/*.test.js"];

/** Imports run one way along this list. */
const LAYERS = ["navigation", "screens", "features", "hooks", "context", "services", "api"];
const BASICS = ["components", "theme", "config", "utils"];
const FEATURES = readdirSync(join(__dirname, "src/features"));
const inSrc = (folder) => `./src/${folder}`;

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: LAYERS.slice(0, index + 1).map(inSrc),
  })),
  { target: BASICS.map(inSrc), from: LAYERS.map(inSrc) },
  { target: ["services", "api"].map(inSrc), from: ["components", "theme"].map(inSrc) },
  {
    target: ["navigation", "screens", "features"].map(inSrc),
    from: ["services", "api"].map(inSrc),
  },
  ...FEATURES.map((feature) => ({
    target: [
      ...["navigation", "screens"].map(inSrc),
      ...FEATURES.filter((other) => other !== feature).map((other) => inSrc(`features/${other}`)),
    ],
    from: inSrc(`features/${feature}`),
    except: ["./index.js"],
    message: "Reach a feature through its index.js.",
  })),
  { target: "./core", from: ["./src", "./server", "./tools"] },
  { target: "./src", from: ["./server", "./tools"] },
  { target: "./server", from: ["./src", "./tools"] },
];

const COLOUR = "/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl|oklch)a?\\(|-(white|black|[a-z]+-[1-9]00)\\b/i";
const noColours = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  "Property[key.name=/color$/i] > Literal",
  "JSXAttribute[name.name=/color$/i] > Literal",
].map((selector) => ({ selector, message: "Use a token from src/theme/global.css." }));

const ASYNC_STORAGE = "@react-native-async-storage/async-storage";

module.exports = [
  { ignores: ["dist/", ".expo/"] },
  ...expo,
  {
    rules: {
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      // It cannot read packages that have only an `exports` map; every bundle and test run does.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
    },
  },
  {
    files: ["{core,server,src}/**/*.js"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    files: ["src/**/*.js", "App.js"],
    ignores: [...TESTS, "src/services/storage/deviceStorage.js"],
    rules: {
      "no-restricted-syntax": ["error", ...noColours],
      "no-restricted-imports": ["error", { name: ASYNC_STORAGE, message: "Use deviceStorage." }],
    },
  },
  {
    files: ["core/**/*.js"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\.|valibot$|crc-32$|@noble/hashes/|dequal$|diff/|unicode-segmenter/)",
              message: "The core is plain JavaScript.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "The core has no clock." },
        { object: "Math", property: "random", message: "The core has no randomness." },
      ],
    },
  },
  {
    files: ["{server,tools,bench,e2e,testing}/**/*.js", "*.cjs", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ["src/**/*.test.js", "testing/app/**"], languageOptions: { globals: globals.jest } },
];
