/** Only for the web twin: on Android, react-native-modal hears Back itself. */
export function useBrowserBack() {}
