import { presetOf, ruleTexts } from "../../../core/cricket/index.js";

export const rulesName = (rules) => presetOf(rules) ?? "House rules";

/** Empty for the standard rules. */
export const differencesText = (rules) => ruleTexts(rules).join(" · ");
