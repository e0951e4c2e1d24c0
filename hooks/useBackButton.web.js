// A browser has no Back button of Android's kind.
export const useBackButton = () => {};
