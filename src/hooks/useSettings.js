import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

export function useSettings() {
  const { settings } = useServices();
  return { ...useStore(settings.view), change: settings.change };
}
