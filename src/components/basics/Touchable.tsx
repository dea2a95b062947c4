import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import {TOUCH_TARGET} from '../../styles/metrics';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children'>;

/** The base of every control: a role, a thumb-sized target, pressed feedback. */
export function Touchable({style, ...rest}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  dimmed: {opacity: 0.55},
});
