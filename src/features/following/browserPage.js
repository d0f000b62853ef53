// A phone has no page that could bring a score, and no tab to show one in.
export const servedScore = () => null;
export const useTabTitle = () => {};
