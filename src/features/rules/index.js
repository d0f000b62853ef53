export { default as ModeField, MODE_NAMES } from "./components/ModeField.js";
export { default as RulesPage } from "./components/RulesPage.js";
export { default as RulesRow } from "./components/RulesRow.js";
export { fieldsOf, readRules } from "./ruleFields.js";
export { rulesName } from "./text.js";
