// The rules as a form holds them: numbers are text as typed, and a blank stands for none.
import { RULES, readNumber } from "../../../core/cricket/index.js";

export const mayBeBlank = ({ limit, standard }) => Boolean(limit) && !standard;

export function fieldsOf(rules) {
  const fields = { retireAfter: rules.retireAt?.balls ? "balls" : "runs" };
  for (const [name, rule] of Object.entries(RULES)) {
    const value = name === "retireAt" ? rules.retireAt?.[fields.retireAfter] : rules[name];
    if (!rule.limit) fields[name] = value;
    else fields[name] = mayBeBlank(rule) && !value ? "" : String(value);
  }
  return fields;
}

function readField(name, fields) {
  const rule = RULES[name];
  if (!rule.limit) return rule.takes(fields[name]) ? { value: fields[name] } : {};
  const text = String(fields[name]);
  const isNone = text.trim() === "" || readNumber(text, { min: 0, max: 0 }).value === 0;
  if (mayBeBlank(rule) && isNone) return { value: rule.standard };
  const read = readNumber(text, rule.limit);
  return name === "retireAt" && !read.error
    ? { value: { [fields.retireAfter]: read.value } }
    : read;
}

/**
 * Reads the fields `typed` over the rules `base`. Returns every one of the `fields`, their `errors`
 * by name, the first `problem` in words, and the `rules`, in which a refused field changes nothing.
 */
export function readRules(base, typed) {
  const fields = { ...fieldsOf(base), ...typed };
  const rules = {};
  const errors = {};
  for (const name of Object.keys(RULES)) {
    const { value = base[name], error } = readField(name, fields);
    rules[name] = value;
    if (error) errors[name] = error;
  }
  const [wrong] = Object.keys(errors);
  return { fields, errors, rules, problem: wrong && `${RULES[wrong].label}: ${errors[wrong]}` };
}
