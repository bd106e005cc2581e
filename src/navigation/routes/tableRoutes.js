export const TABLE_ROUTES = {};
