export const MAX_ACTIVE_RESERVATION_COUNT = 10;
export const MAX_SEAT_ALERT_COUNT = 10;
export const MAX_CARD_COUNT = 5;
export const MAX_SEAT_COUNT = 200;
export const MAX_CLOSED_DATE_COUNT = 60;

export const MAX_ORDER_LINE_COUNT = 30;
export const MAX_LINE_QUANTITY = 20;
export const MIN_MENU_PRICE_KRW = 100;
export const MAX_MENU_PRICE_KRW = 10_000_000;

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_SEAT_LABEL_LENGTH = 6;
export const MAX_ORDER_NOTE_LENGTH = 100;
export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 500;
export const MAX_INQUIRY_SUBJECT_LENGTH = 100;
export const MAX_INQUIRY_BODY_LENGTH = 2000;

export const MAX_BAR_PHOTO_COUNT = 10;
export const MAX_PHOTO_BYTES = 500 * 1024;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 5000;
