import { figuresDueSince } from "./sharedView.js";

/**
 * Resolves to the `figures`, by match code, with any that the view lacks. It rejects if the server
 * does not give them.
 */
export async function figuresFor(api, view, figures) {
  const since = figuresDueSince(view, figures);
  if (since === null) return figures;
  const { status, body } = await api.figures(view.code, since);
  if (status !== 200) throw new Error("The figures could not be read.");
  const all = { ...figures, ...Object.fromEntries(body.map((each) => [each.code, each])) };
  // A match that sent none is not asked after again until it changes.
  const entryOf = ({ code, rev }) => [code, all[code]?.rev >= rev ? all[code] : { rev }];
  return Object.fromEntries(view.rows.map(entryOf));
}
