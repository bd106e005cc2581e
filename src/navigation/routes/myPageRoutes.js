export const MY_PAGE_ROUTES = {};
