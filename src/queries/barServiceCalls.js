import { ServiceCallStatus } from "@hanjari/functions/domain/enums";
import { prioritizeServiceCalls } from "@hanjari/functions/domain/ownerQueues";
import { orderBy, where } from "firebase/firestore";
import { useOwnBarRecords } from "./ownBar";
import { useCallable } from "./writes";

/** Open calls: those for help, then the others, each oldest first. */
export const useBarServiceCalls = () =>
	useOwnBarRecords({
		collectionName: "serviceCalls",
		keyParts: ["open"],
		constraints: [
			where("status", "==", ServiceCallStatus.OPEN),
			orderBy("createdAt"),
		],
		select: prioritizeServiceCalls,
	});

export const useResolveServiceCall = () => useCallable("resolveServiceCall");
