export const usePushNavigation = () => {};
