/** On a phone, the dialog's own props keep a screen reader inside it. */
export const useHeldFocus = () => undefined;
