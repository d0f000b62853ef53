/** Phones already press as the finger lifts. Only browsers need help: see the web twin. */
export const useTapOnLift = () => null;
