/** Only for the web twin: on a phone, each Screen and Sheet has a KeyboardAvoidingView. */
export function useAboveKeyboard() {}
