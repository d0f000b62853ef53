function listen(target, types, listener) {
  types.forEach((type) => target.addEventListener(type, listener));
  return () => types.forEach((type) => target.removeEventListener(type, listener));
}

export const onWake = (callback) =>
  listen(window, ["online", "offline", "visibilitychange"], (event) => {
    if (event.type !== "visibilitychange" || !document.hidden) callback();
  });

export const onOtherTabWrite = (callback) =>
  listen(window, ["storage"], ({ key, newValue }) => key && callback(key, newValue));
