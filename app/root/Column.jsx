// On a phone the app has the whole screen.
export const Column = ({ children }) => children;
