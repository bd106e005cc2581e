export const BarFilterProvider = ({ children }) => children;
