import { createContext, useContext, useEffect, useState } from "react";
import { createFirstServices } from "../services/firstServices";

export const ServicesContext = createContext(null);

/** Props: services, to stand in for the real ones in tests. */
export function ServicesProvider({ services: given, children }) {
  const [services] = useState(() => given ?? createFirstServices());
  useEffect(() => services.run(), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export const useServices = () => useContext(ServicesContext);
