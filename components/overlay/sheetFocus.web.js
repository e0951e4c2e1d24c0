// The browser's Layer moves the focus itself.
export const notePressed = () => {};
export const useSheetFocus = () => null;
