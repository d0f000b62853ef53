/** A phone has the whole app already. See the web twin. */
export const canKeepApp = () => true;
export const whenAppIsKept = () => Promise.resolve();
