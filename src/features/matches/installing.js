// The phone app is installed already, and its matches were never in a browser.
export const isInstalledWebApp = () => false;
export const canInstall = () => false;
