import { useState } from "react";

/**
 * Holds the record that a sheet is open for. `record` follows the live
 * `records`, so the sheet closes when anyone's action takes it out of them.
 */
export const useSelectedRecord = (records) => {
	const [selectedId, setSelectedId] = useState(null);
	const record = records?.find(({ id }) => id === selectedId);
	// Otherwise the sheet would reopen if the record came back in another status.
	if (selectedId !== null && !record) setSelectedId(null);

	return {
		record,
		selectRecord: ({ id }) => setSelectedId(id),
		clearSelection: () => setSelectedId(null),
	};
};
