import { createContext, use, useEffect } from "react";

/** A sheet's Set of the fields in it that have been typed in. */
export const TypedFields = createContext(null);

/** Returns `onChangeText`, made to tell the sheet around the field `id`, if any, of the typing. */
export function useTypingNoted(id, onChangeText) {
  const typed = use(TypedFields);
  useEffect(() => () => void typed?.delete(id), [typed, id]);
  return (text) => {
    typed?.add(id);
    onChangeText?.(text);
  };
}
