import { NEW_DEVICE_STATE, blankChannel } from "../core/record/deviceState.js";

/**
 * Gives a played match what the app adds when it stores and shares one. `fields` are the match's,
 * but for `code` (null for one that is not shared), `publishToken`, `seq` and `nextCode`.
 */
export function asStored(match, fields = {}) {
  const changes = match.entries.length + 1;
  const {
    code = "ABC234",
    publishToken = "0123456789abcdef0123456789abcdef",
    seq = changes,
    nextCode = null,
    ...own
  } = fields;
  const sharing = code && {
    channel: blankChannel({ code, publishToken }),
    publisher: { id: "00000000-0000-4000-8000-000000000002", secret: null },
  };
  return {
    id: "00000000-0000-4000-8000-000000000001",
    createdAt: Date.UTC(2027, 0, 1),
    updatedAt: Date.UTC(2027, 0, 1),
    history: [["script", changes]],
    lineupSet: true,
    ...match,
    ...own,
    device: { ...NEW_DEVICE_STATE, ...sharing, seq, nextCode },
  };
}
