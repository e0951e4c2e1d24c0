// On a phone, the navigator itself takes a covered screen off the display.
export const SCENE_LAYOUTS = {};
