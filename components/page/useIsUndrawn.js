// On a phone, the navigator itself takes a covered page off the display.
export const useIsUndrawn = () => false;
