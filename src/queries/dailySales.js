import { orderBy, where } from "firebase/firestore";
import { useOwnBarRecords } from "./ownBar";

/** The sales records from `firstDate` to `lastDate` inclusive: at most one read a day. */
export const useDailySales = (firstDate, lastDate = firstDate) =>
	useOwnBarRecords({
		collectionName: "dailySales",
		keyParts: [firstDate, lastDate],
		constraints: [
			where("businessDate", ">=", firstDate),
			where("businessDate", "<=", lastDate),
			orderBy("businessDate"),
		],
	});
