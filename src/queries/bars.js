import { sortBy } from "es-toolkit";
import { collection, doc, query, where } from "firebase/firestore";
import { useLiveQuery } from "./liveQuery";

export const useBar = (barId) =>
	useLiveQuery({
		queryKey: ["bars", barId],
		getSource: (firestore) => doc(firestore, "bars", barId),
		isPersisted: true,
	});

const sortByMenuOrder = (menuItems) => sortBy(menuItems, ["order", "name"]);

export const useMenuItems = (barId) =>
	useLiveQuery({
		queryKey: ["menuItems", barId],
		getSource: (firestore) =>
			query(collection(firestore, "menuItems"), where("barId", "==", barId)),
		select: sortByMenuOrder,
	});
