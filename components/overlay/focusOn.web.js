// The browser's Layer moves the focus itself.
export const focusOn = () => {};
