import { createContext, useContext } from "react";

/** Holds auth, firestore, functions, functionsUrl and signInWithGoogle. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
