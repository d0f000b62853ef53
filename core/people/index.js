export * from "./identity.js";
export * from "./lineups.js";
export * from "./nameList.js";
export { freshLineupsOf, rememberedFrom } from "./remembered.js";
