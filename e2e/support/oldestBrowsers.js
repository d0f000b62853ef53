// What the oldest browsers that the app serves lack, by MDN's compatibility data.
import { createRequire } from "node:module";
import { parse } from "acorn";
import { full } from "acorn-walk";

const { api, css, javascript } = createRequire(import.meta.url)("@mdn/browser-compat-data");

export const OLDEST = { chrome_android: "99", firefox_android: "104", safari_ios: "15.4" };

const isAfter = (version, other) => version.localeCompare(other, "en", { numeric: true }) > 0;

/** The first version that has a feature under its own name, or undefined. */
const firstWith = ({ __compat: { support } }, browser) =>
  [support[browser]]
    .flat()
    .filter((each) => each?.version_added && !each.version_removed)
    .filter((each) => !each.flags && !each.prefix && !each.alternative_name)
    .map(({ version_added: version }) => version.replace("≤", "").replace("preview", "9999"))
    .sort((one, other) => (isAfter(one, other) ? 1 : -1))[0];

const isLacking = (feature) =>
  Object.entries(OLDEST).some(([browser, oldest]) =>
    isAfter(firstWith(feature, browser) ?? "9999", oldest)
  );

/** Each `{ owner, name, lacking }`. A global has no owner. */
function membersOf(owners) {
  return Object.entries(owners).flatMap(([owner, members]) => [
    { name: owner, lacking: isLacking(members) },
    ...Object.entries(members)
      .map(([name, member]) => [name.replace(/_static$/, ""), member])
      // The other names describe events, options and the like.
      .filter(([name, member]) => member.__compat && /^[a-z\d]+$/i.test(name) && name !== owner)
      .map(([name, member]) => ({ owner, name, lacking: isLacking(member) })),
  ]);
}

const LANGUAGE = membersOf(javascript.builtins);
const MEMBERS = [...LANGUAGE, ...membersOf(api)];
const LACKING = MEMBERS.filter(({ lacking }) => lacking);

const OBJECTS = { window: "Window", document: "Document", navigator: "Navigator" };
const FULL_NAMES = new Set(LACKING.map(({ owner, name }) => (owner ? `${owner}.${name}` : name)));

// A script does not say whose method it calls, so a name counts unless the language has an older
// method of that name too, as with `map`.
const namesIn = (members, isLacked) =>
  members.filter(({ owner, lacking }) => owner && lacking === isLacked).map(({ name }) => name);
const OLD_METHODS = new Set(namesIn(MEMBERS, false));
const NEW_METHODS = new Set(namesIn(LANGUAGE, true).filter((name) => !OLD_METHODS.has(name)));

const NEW_PATTERNS = {
  lookbehind: /\(\?<[=!]/,
  "regex modifiers": /\(\?(?:[ims]+|[ims]*-[ims]+):/,
};
const newInPattern = (text) =>
  Object.keys(NEW_PATTERNS).filter((name) => NEW_PATTERNS[name].test(text));

function newInNode(node) {
  const { type, object, property, callee } = node;
  if (type === "StaticBlock") return ["static blocks"];
  if (type === "Literal") return newInPattern(node.regex?.pattern ?? node.value);
  if (type === "TemplateElement") return newInPattern(node.value.cooked);
  if (type === "MemberExpression" && !node.computed && object.name) {
    const names = [`${OBJECTS[object.name] ?? object.name}.${property.name}`];
    return [...names, object.name].filter((name) => FULL_NAMES.has(name)).slice(0, 1);
  }
  if (type !== "CallExpression" && type !== "NewExpression") return [];
  if (callee.name) return [callee.name].filter((name) => FULL_NAMES.has(name));
  const method = !callee.computed && callee.property?.name;
  return NEW_METHODS.has(method) ? [`.${method}()`] : [];
}

/** Maps each thing in a script that is too new to the text around its first use. */
export function tooNewIn(script) {
  const found = new Map();
  // The oldest browsers have all of this edition's syntax, less static blocks and lookbehind.
  full(parse(script, { ecmaVersion: 2022 }), (node) => {
    for (const name of newInNode(node))
      if (!found.has(name))
        found.set(name, script.slice(Math.max(0, node.end - 120), node.end + 40));
  });
  return found;
}

/** The properties in a style sheet that are too new. */
export const tooNewInStyles = (styles) =>
  [...new Set(styles.match(/(?<=[{;])[a-z][a-z-]*(?=:)/g))].filter(
    (name) => css.properties[name] && isLacking(css.properties[name])
  );

/** Takes from a context's pages all of the language that is too new, and the Navigation API. */
export const ageBrowser = (context) =>
  context.addInitScript(
    (members) => {
      const owners = { TypedArray: Object.getPrototypeOf(Int8Array) };
      for (const { owner = "globalThis", name } of members) {
        const holder = owners[owner] ?? globalThis[owner];
        for (const each of [holder, holder?.prototype])
          if (each) Reflect.deleteProperty(each, name);
      }
    },
    [...LANGUAGE.filter(({ lacking }) => lacking), { name: "navigation" }]
  );
