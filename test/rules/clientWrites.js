import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { BAR_ID } from "./environment.js";

const VISIT = { userId: "guest", barId: BAR_ID };
const OTHER_VISIT = { userId: "otherGuest", barId: BAR_ID };
const OPEN_SESSION = { seatLabel: "3", closedAt: null };

/** The documents that the rules consult when they judge a client's write. */
export const REFERENCED_DOCUMENTS = {
	[`bars/${BAR_ID}`]: { status: "published" },
	"bars/draft": { status: "draft" },
	"tableSessions/open": { ...VISIT, ...OPEN_SESSION },
	"tableSessions/closed": { ...VISIT, ...OPEN_SESSION, closedAt: new Date(0) },
	"tableSessions/other": { ...OTHER_VISIT, ...OPEN_SESSION },
	"reservations/completed": { ...VISIT, status: "completed" },
	"reservations/other": { ...OTHER_VISIT, status: "completed" },
};

/** The four documents that the caller "guest" may create. */
export const VALID_WRITES = {
	wishlistEntries: { path: `wishlistEntries/guest_${BAR_ID}`, fields: VISIT },
	serviceCalls: {
		path: "serviceCalls/call-1",
		fields: {
			...VISIT,
			sessionId: "open",
			seatLabel: "3",
			kind: "water",
			status: "open",
		},
	},
	reviews: {
		path: "reviews/completed",
		fields: {
			...VISIT,
			reservationId: "completed",
			rating: 5,
			text: "혼자 마시기 좋은 곳이에요.",
		},
	},
	inquiries: {
		path: "inquiries/inquiry-1",
		fields: {
			userId: "guest",
			subject: "포인트 문의",
			body: "포인트는 언제 쌓이나요?",
			answer: null,
			status: "open",
		},
	},
};

/** Reads nothing first, so a denied read cannot hide a missing check on the write. */
export const writeDocument = (firestore, { path, fields }, changedFields) =>
	setDoc(doc(firestore, path), {
		...fields,
		createdAt: serverTimestamp(),
		...changedFields,
	});
