// react-native-web lets Space press buttons only, but it is the key for ticks and choices too.
import { Pressable as WebPressable } from 'react-native';

export function Pressable(props) {
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.role === 'button' || props.disabled) return;
    event.preventDefault();
    props.onPress(event);
  }
  return <WebPressable onKeyDown={pressOnSpace} {...props} />;
}
