import { sortBy } from "es-toolkit";
import { collection, query, where } from "firebase/firestore";
import { useRecords } from "./reads.js";
import { useCallable } from "./writes.js";

export const useMenuItems = (barId) =>
	useRecords({
		queryKey: ["menuItems", { barId }],
		getSource: (firestore) =>
			query(collection(firestore, "menuItems"), where("barId", "==", barId)),
		select: (menuItems) => sortBy(menuItems, ["order", "name"]),
	});

export const useSaveMenuItem = () => useCallable("saveMenuItem");

export const useRemoveMenuItem = () =>
	useCallable("removeMenuItem", (menuItemId) => ({ menuItemId }));

export const useReorderMenuItems = (barId) =>
	useCallable("reorderMenuItems", (menuItemIds) => ({ barId, menuItemIds }));
