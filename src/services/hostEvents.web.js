function listen(target, types, listener) {
  types.forEach((type) => target.addEventListener(type, listener));
  return () => types.forEach((type) => target.removeEventListener(type, listener));
}

export const onWake = (callback) =>
  listen(window, ["online", "offline", "visibilitychange"], (event) => {
    if (event.type !== "visibilitychange" || !document.hidden) callback();
  });

/** The callback gets `{ key, oldValue, newValue }`. */
export const onOtherTabWrite = (callback) =>
  listen(window, ["storage"], (write) => write.key && callback(write));
