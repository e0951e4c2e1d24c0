// Small taps under the finger. A phone that cannot give one is no reason to fail.
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

const ignore = () => {};

export const feelSaved = () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
export const feelStep = () => selectionAsync().catch(ignore);
