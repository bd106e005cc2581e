const VISIT_READERS = ["guest", "owner", "operator"];

export const PUBLIC_COLLECTIONS = [
	"stations",
	"faqs",
	"catalog",
	"seatAvailability",
	"publicReviews",
];

/** Who reads a document that belongs to the caller "guest" and to BAR_ID. */
export const READERS_BY_PRIVATE_COLLECTION = {
	pointEntries: ["guest", "operator"],
	notifications: ["guest", "operator"],
	reviews: ["guest", "operator"],
	inquiries: ["guest", "operator"],
	paymentMethods: ["guest"],
	seatAlerts: ["guest"],
	wishlistEntries: ["guest"],
	reservations: VISIT_READERS,
	activeReservations: VISIT_READERS,
	tableSessions: VISIT_READERS,
	orders: VISIT_READERS,
	serviceCalls: ["guest", "owner"],
	unservedOrders: ["owner"],
	dailySales: ["owner", "operator"],
	seatBlocks: ["owner"],
	reviewReports: ["operator"],
};

export const UNREADABLE_COLLECTIONS = [
	"gatewayTokens",
	"cardRegistrations",
	"pushTokens",
	"kakaoLinks",
	"penaltyCarryOvers",
	"activeReservationIds",
	"memberCodes",
	"withdrawals",
	"barPhotos",
	"barKeys",
	"barImports",
	"barNotifications",
	"catalogUpdates",
	"unknownCollection",
	"users/guest/unknownSubcollection",
];
