export * from "./lineups.js";
export * from "./pastedList.js";
export * from "./picking.js";
export { rememberedFrom } from "./remembered.js";
export * from "./suggestions.js";
export * from "./whoIsWho.js";
