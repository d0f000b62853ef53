import { useServices } from "../context/ServicesContext.js";
import { useShownStore } from "./useShownStore.js";

/** Every match's digest, kept up to date while this screen is in front. See digestStore.js. */
export function useDigests() {
  const { digests } = useServices();
  return { ...useShownStore(digests.view), retry: digests.load };
}
