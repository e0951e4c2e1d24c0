// On a phone, the navigator itself takes a covered screen off the display.
export const Scene = ({ children }) => children;
