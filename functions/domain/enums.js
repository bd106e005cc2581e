export const Provider = { KAKAO: "kakao", GOOGLE: "google", APPLE: "apple" };

export const Role = { GUEST: "guest", OWNER: "owner", OPERATOR: "operator" };

export const UserStatus = { ACTIVE: "active", WITHDRAWN: "withdrawn" };

export const Language = { KOREAN: "ko", ENGLISH: "en" };

export const DevicePlatform = { ANDROID: "android", IOS: "ios" };

export const BarStatus = { DRAFT: "draft", PUBLISHED: "published" };

export const FoodType = {
	KOREAN: "korean",
	WESTERN: "western",
	JAPANESE: "japanese",
	ASIAN: "asian",
	OTHER: "other",
};

export const Mood = { QUIET: "quiet", SOCIAL: "social" };

export const MenuCategory = {
	GLASS: "glass",
	BOTTLE: "bottle",
	FOOD: "food",
	NON_ALCOHOLIC: "nonAlcoholic",
};

/** Names of the bundled illustrations that a menu item can show. */
export const MENU_ILLUSTRATIONS = [
	"whisky",
	"cocktail",
	"tropicalDrink",
	"beer",
	"wine",
	"sake",
	"bottle",
	"softDrink",
	"tea",
	"stew",
	"skewer",
	"sushi",
	"noodles",
	"pasta",
	"meat",
	"chicken",
	"shrimp",
	"dumpling",
	"pancake",
	"fries",
	"cheese",
	"salad",
	"nuts",
	"chocolate",
];

export const ReservationStatus = {
	REQUESTED: "requested",
	CONFIRMED: "confirmed",
	REJECTED: "rejected",
	EXPIRED: "expired",
	CANCELLED: "cancelled",
	CANCEL_REQUESTED: "cancelRequested",
	CHECKED_IN: "checkedIn",
	SEATED: "seated",
	COMPLETED: "completed",
	NO_SHOW: "noShow",
};

/** The statuses in which a reservation holds seats. */
export const ACTIVE_RESERVATION_STATUSES = [
	ReservationStatus.REQUESTED,
	ReservationStatus.CONFIRMED,
	ReservationStatus.CANCEL_REQUESTED,
	ReservationStatus.CHECKED_IN,
	ReservationStatus.SEATED,
];

/** The statuses in which the guest is at the bar. */
export const VISIT_STATUSES = [
	ReservationStatus.CHECKED_IN,
	ReservationStatus.SEATED,
];

export const FINAL_RESERVATION_STATUSES = Object.values(
	ReservationStatus,
).filter((status) => !ACTIVE_RESERVATION_STATUSES.includes(status));

export const CancelReason = {
	GUEST_CANCELLED: "guestCancelled",
	REQUEST_ACCEPTED: "requestAccepted",
	GUEST_WITHDREW: "guestWithdrew",
	ID_REFUSED: "idRefused",
	BAR_CLOSED: "barClosed",
	NO_SEAT: "noSeat",
	NEVER_SEATED: "neverSeated",
};

/** The reasons that an owner chooses from; the server sets the others. */
export const OWNER_CANCEL_REASONS = [
	CancelReason.ID_REFUSED,
	CancelReason.NO_SEAT,
	CancelReason.BAR_CLOSED,
];

export const OrderStatus = {
	PENDING: "pending",
	PAID: "paid",
	FAILED: "failed",
	REFUNDED: "refunded",
};

export const ServiceCallKind = {
	WATER: "water",
	WIPES: "wipes",
	CUTLERY: "cutlery",
	HELP: "help",
};

export const ServiceCallStatus = { OPEN: "open", DONE: "done" };

export const PointReason = {
	PAYMENT: "payment",
	REVIEW: "review",
	SPEND: "spend",
	FORFEIT: "forfeit",
	REFUND: "refund",
};

export const InquiryStatus = { OPEN: "open", ANSWERED: "answered" };

export const ReviewStatus = { PUBLISHED: "published", HIDDEN: "hidden" };

export const ReviewReportReason = {
	ABUSIVE: "abusive",
	SPAM: "spam",
	PERSONAL_DATA: "personalData",
	UNRELATED: "unrelated",
};

export const ReviewReportStatus = {
	OPEN: "open",
	HIDDEN: "hidden",
	KEPT: "kept",
};

export const NotificationType = {
	RESERVATION_CONFIRMED: "reservationConfirmed",
	RESERVATION_REJECTED: "reservationRejected",
	RESERVATION_EXPIRED: "reservationExpired",
	RESERVATION_CANCELLED_BY_BAR: "reservationCancelledByBar",
	CANCELLATION_ACCEPTED: "cancellationAccepted",
	CANCELLATION_REJECTED: "cancellationRejected",
	FREE_CANCELLATION_ENDING: "freeCancellationEnding",
	NO_SHOW: "noShow",
	SUSPENDED: "suspended",
	ORDER_REFUNDED: "orderRefunded",
	SEAT_FREED: "seatFreed",
	INQUIRY_ANSWERED: "inquiryAnswered",
	// Sent to a bar's owners.
	RESERVATION_REQUESTED: "reservationRequested",
	RESERVATION_CANCELLED_BY_GUEST: "reservationCancelledByGuest",
	CANCELLATION_REQUESTED: "cancellationRequested",
	GUEST_CHECKED_IN: "guestCheckedIn",
	ORDER_PAID: "orderPaid",
	SERVICE_CALLED: "serviceCalled",
};
