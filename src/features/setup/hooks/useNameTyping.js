import { useState } from "react";
import { readName } from "../../../../core/cricket/index.js";
import { typedOver } from "../../../../core/people/index.js";
import { afterEdit } from "../typing.js";

/**
 * Names as they are typed on Players. Each is saved as it is typed.
 * - typingAt(id): `{ text, error, held }` or nothing. `held` had the place before the typing began
 * - active: the place whose suggestions show
 */
export function useNameTyping(saved, match) {
  const [all, setAll] = useState({});
  const [active, setActive] = useState(null);

  // Whatever else changes a place, such as a paste or Match setup, ends the typing in it.
  const typingAt = (id) => (all[id]?.name === match.players[id]?.name ? all[id] : undefined);
  const keepOnly = (keeps) =>
    setAll((old) => Object.fromEntries(Object.entries(old).filter((entry) => keeps(...entry))));
  const save = (id, player) => saved.dispatch({ type: "rename", player: id, ...player });

  return {
    typingAt,
    active,
    type(id, text) {
      const now = match.players[id];
      const typing = typingAt(id);
      const held = typing?.held ?? now;
      const edit = afterEdit(typing, { shown: typing?.text ?? now.name, text, saved: now });
      const { value, error } = readName(text);
      const player = error ? edit.fallback : typedOver(held, value);
      setAll({ ...all, [id]: { ...edit, text, error, held, name: player.name } });
      setActive(id);
      save(id, player);
    },
    focus(id) {
      setActive(id);
      keepOnly((other, { error }) => error || other === id);
    },
    choose(id, player) {
      save(id, player);
      keepOnly((other) => other !== id);
      setActive(null);
    },
    /** Ends the typing in the places that `isEnded(id)`. */
    end(isEnded) {
      keepOnly((id, { error }) => error && !isEnded(id));
      setActive(null);
    },
  };
}
