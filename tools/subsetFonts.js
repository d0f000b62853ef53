// Cuts the fonts down for the web: Latin letters, what the source itself writes, and the icons
// that it names. Other scripts fall to the system's fonts.
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename, join } from "node:path";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);

const TEXT_FONTS = [
  "@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf",
  "@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf",
  "@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf",
];
const ICON_SETS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
/** Latin-1, and the long vowels of romanised Indian names and of Māori ones. */
const LATIN = String.fromCodePoint(...Array(0x100).keys()) + "ĀāĒēĪīŌōŪū";
/** What browsers apply unasked, and tabular figures. The others bring alternate glyphs along. */
const FEATURES = ["ccmp", "kern", "liga", "mark", "mkmk", "tnum"];

async function sourceIn(folder) {
  const files = await readdir(folder, { recursive: true });
  const shipped = files.filter((file) => /(?<!\.test)\.js$/.test(file));
  return (await Promise.all(shipped.map((file) => readFile(join(folder, file), "utf8")))).join("");
}

/** Writes each subset to `output` under its original's name, where metro.config.cjs finds it. */
export async function subsetFonts(sourceFolders, output) {
  async function write(font, text) {
    const whole = await readFile(require.resolve(font));
    const options = { targetFormat: "woff2", keepFeatures: FEATURES, noHinting: true };
    const subset = await subsetFont(whole, [...new Set(text)].join(""), options);
    await writeFile(join(output, `${basename(font, ".ttf")}.woff2`), subset);
  }

  const source = (await Promise.all(sourceFolders.map(sourceIn))).join("");
  const icons = Object.entries(require(`${ICON_SETS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
    source.includes(`"${name}"`)
  );
  await mkdir(output, { recursive: true });
  await writeFile(join(output, "Ionicons.json"), JSON.stringify(Object.fromEntries(icons)));
  await write(
    `${ICON_SETS}/Fonts/Ionicons.ttf`,
    String.fromCodePoint(...icons.map(([, code]) => code))
  );
  for (const font of TEXT_FONTS) await write(font, LATIN + source);
}
