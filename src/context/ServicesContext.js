import { createContext, useContext } from "react";

const ServicesContext = createContext(null);

/** `services` comes from the entry point; docs/architecture.md lists its members. */
export const ServicesProvider = ({ services, children }) => (
	<ServicesContext value={services}>{children}</ServicesContext>
);

export const useServices = () => useContext(ServicesContext);
