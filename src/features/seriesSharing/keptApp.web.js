/** Browsers offer a service worker only on https and localhost, and some inside chat apps never. */
export const canKeepApp = () =>
  Boolean(process.env.EXPO_PUBLIC_SERVICE_WORKER && navigator.serviceWorker);

/** The worker is ready only once it holds every file of the app. Without one, this never resolves. */
export const whenAppIsKept = () =>
  canKeepApp() ? navigator.serviceWorker.ready : new Promise(() => {});
