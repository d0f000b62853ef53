export const isInstalledWebApp = () => matchMedia("(display-mode: standalone)").matches;

/** Over plain http a browser makes only a shortcut, which keeps nothing any safer. */
export const canInstall = () => isSecureContext && !isInstalledWebApp();
