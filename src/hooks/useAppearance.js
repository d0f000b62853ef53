import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useLayoutEffect } from "react";
import { Uniwind, useCSSVariable, useUniwind } from "uniwind";
import { FONTS } from "../theme/fonts.js";
import { useSettings } from "./useSettings.js";

/** Applies the chosen theme and loads the fonts. The splash screen stays until both are `ready`. */
export function useAppearance() {
  const { theme: chosen, loaded } = useSettings();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { theme } = useUniwind();
  const pageColor = useCSSVariable("--color-page");
  const ready = loaded && (fontsLoaded || Boolean(fontError));

  useLayoutEffect(() => {
    if (loaded) Uniwind.setTheme(chosen);
  }, [loaded, chosen]);
  useEffect(() => {
    setBackgroundColorAsync(pageColor);
  }, [pageColor]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return { ready, dark: theme === "dark", pageColor };
}
