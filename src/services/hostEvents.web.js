function listen(target, types, listener) {
  types.forEach((type) => target.addEventListener(type, listener));
  return () => types.forEach((type) => target.removeEventListener(type, listener));
}

export const onWake = (callback) =>
  listen(window, ["online", "offline", "visibilitychange"], (event) => {
    if (event.type !== "visibilitychange" || !document.hidden) callback();
  });

export const onBackground = (callback) =>
  listen(window, ["visibilitychange"], () => document.hidden && callback());

export const confirmClosing = (shouldAsk) =>
  listen(window, ["beforeunload"], (event) => {
    if (shouldAsk()) event.preventDefault();
  });

// A hidden page draws no frames.
export const afterPaint = () =>
  new Promise((resolve) => {
    if (document.hidden) return resolve();
    const stop = onBackground(finish);
    function finish() {
      stop();
      resolve();
    }
    requestAnimationFrame(() => setTimeout(finish));
  });
