// A phone's own keyboard support presses every kind of control.
export { Pressable } from 'react-native';
