import { UNSHARED } from "../core/record/sharingFields.js";

/** Gives a played match the fields that the app adds when it stores and shares one. */
export const asStored = (match, fields) => ({
  id: "00000000-0000-4000-8000-000000000001",
  publisherId: "00000000-0000-4000-8000-000000000002",
  ...UNSHARED,
  code: "ABC234",
  publishToken: "0123456789abcdef0123456789abcdef",
  createdAt: Date.UTC(2027, 0, 1),
  updatedAt: Date.UTC(2027, 0, 1),
  seq: match.entries.length + 1,
  lineupSet: true,
  ...match,
  ...fields,
});
