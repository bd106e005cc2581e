import { ServiceCallStatus } from "@hanjari/functions/domain/enums";
import { useMutation } from "@tanstack/react-query";
import { pick } from "es-toolkit";
import { useServices } from "../context/ServicesContext";
import { useUserRecords } from "./userRecords";
import { createDocumentOnce } from "./writes";

export const useSessionServiceCalls = (sessionId) =>
	useUserRecords("serviceCalls", { sessionId });

/** The state of one `kind` among a session's `serviceCalls`, and the function that sends the next. */
export const useServiceCall = ({ session, serviceCalls, kind }) => {
	const { firestore } = useServices();
	const calls = serviceCalls.filter((call) => call.kind === kind);
	const isOpen = calls.some(({ status }) => status === ServiceCallStatus.OPEN);
	// A double tap, or a retry after a lost answer, derives the same id.
	const nextCallId = `${session.id}_${kind}_${calls.length + 1}`;

	const {
		mutate,
		isError,
		variables: sentCallId,
	} = useMutation({
		mutationFn: (callId) =>
			createDocumentOnce(firestore, `serviceCalls/${callId}`, {
				...pick(session, ["userId", "barId", "seatLabel"]),
				sessionId: session.id,
				kind,
				status: ServiceCallStatus.OPEN,
			}),
	});

	return {
		isOpen,
		isResolved: calls.length > 0 && !isOpen,
		// nextCallId advances when the listener reports the call, before or after its answer.
		isSending: sentCallId === nextCallId && !isError,
		sendCall: () => mutate(nextCallId),
	};
};
