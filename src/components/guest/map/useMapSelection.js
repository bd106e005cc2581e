import { useCallback, useMemo, useState } from "react";

/**
 * `selectedBars` are those of `bars` at the pressed point, and `selectedBar` is
 * the one in the preview. A bar that leaves `bars` leaves the selection.
 */
export const useMapSelection = (bars) => {
	const [barIds, setBarIds] = useState([]);
	const [previewedBarId, setPreviewedBarId] = useState(null);
	const selectedBars = useMemo(
		() => bars.filter(({ id }) => barIds.includes(id)),
		[bars, barIds],
	);
	const clearSelection = useCallback(() => setBarIds([]), []);

	return {
		selectedBars,
		selectedBar:
			selectedBars.find(({ id }) => id === previewedBarId) ?? selectedBars[0],
		selectBars: setBarIds,
		previewBar: (bar) => setPreviewedBarId(bar.id),
		clearSelection,
	};
};
