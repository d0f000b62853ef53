import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./App.js";

preventAutoHideAsync();
registerRootComponent(App);
