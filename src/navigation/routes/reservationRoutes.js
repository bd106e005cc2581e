export const RESERVATION_ROUTES = {};
