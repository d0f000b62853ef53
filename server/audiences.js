import { Sender } from "ws";

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };

/** A whole WebSocket frame. A server's frames are not masked, so one serves every viewer. */
export const frameOf = (text) => Buffer.concat(Sender.frame(Buffer.from(text), TEXT_FRAME));

const snapshotFrame = (json) => frameOf(`{"type":"snapshot","data":${json}}`);

/** Who follows which code. A viewer is `{ offer(frame), audience, behind }`. */
export function createAudiences() {
  const audiences = new Map();

  /** A viewer that cannot take more now gets only the latest snapshot, when it can. */
  function deliver(viewer) {
    viewer.behind = !viewer.offer(viewer.audience.frame);
  }

  function leave(viewer) {
    const { audience } = viewer;
    if (!audience) return;
    viewer.audience = null;
    viewer.behind = false;
    audience.viewers.delete(viewer);
    if (audience.viewers.size === 0) audiences.delete(audience.code);
  }

  return {
    leave,

    join(viewer, code, json) {
      leave(viewer);
      if (!audiences.has(code)) {
        audiences.set(code, { code, viewers: new Set(), frame: snapshotFrame(json) });
      }
      viewer.audience = audiences.get(code);
      viewer.audience.viewers.add(viewer);
      deliver(viewer);
    },

    publish(code, json) {
      const audience = audiences.get(code);
      if (!audience) return;
      audience.frame = snapshotFrame(json);
      audience.viewers.forEach(deliver);
    },

    catchUp(viewer) {
      if (viewer.behind) deliver(viewer);
    },
  };
}
