const ignore = () => {};

/** A phone has the whole app already. See the web twin. */
export const useOfflineApp = () => ignore;
