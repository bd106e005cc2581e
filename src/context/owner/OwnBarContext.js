import { getBusinessDate } from "@hanjari/functions/domain/openingHours";
import { createContext, useContext } from "react";
import { useNow } from "../../queries/clock";

const OwnBarContext = createContext(null);

export const OwnBarProvider = ({ bar, children }) => (
	<OwnBarContext value={bar}>{children}</OwnBarContext>
);

/** Returns the bar of the signed-in owner. Every owner screen has one. */
export const useOwnBar = () => useContext(OwnBarContext);

/** Returns the owner's "today". */
export const useBusinessDate = () => getBusinessDate(useOwnBar(), useNow());
