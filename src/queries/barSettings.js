import { waitForLiveData } from "./liveQuery";
import { useCallable } from "./writes";

// A toggle's `value` shows a change at once, and reverts if its write fails.

export const useAcceptingRequestsToggle = (bar) => {
	const { mutate, isPending, variables } = useCallable("setAcceptingRequests", {
		onSuccess: (_result, { isAcceptingRequests }) =>
			waitForLiveData(
				["bars", bar.id],
				(record) => record.isAcceptingRequests === isAcceptingRequests,
			),
	});
	return {
		value: (isPending ? variables : bar).isAcceptingRequests,
		isSaving: isPending,
		setValue: (isAcceptingRequests) => mutate({ isAcceptingRequests }),
	};
};

export const useMenuItemAvailabilityToggle = (menuItem) => {
	const { mutate, isPending, variables } = useCallable(
		"setMenuItemAvailability",
		{
			onSuccess: (_result, { available }) =>
				waitForLiveData(["menuItems", menuItem.barId], (records) =>
					records.some(
						(record) =>
							record.id === menuItem.id && record.available === available,
					),
				),
		},
	);
	return {
		value: (isPending ? variables : menuItem).available,
		isSaving: isPending,
		setValue: (available) => mutate({ menuItemId: menuItem.id, available }),
	};
};

export const useSetClosedDate = () => useCallable("setClosedDate");
