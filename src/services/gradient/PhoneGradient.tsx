import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {Gradient} from './Gradient';

// Childless, since the library misplaces children under the interop layer.
export const PhoneGradient: Gradient = ({colors}) => (
  <LinearGradient
    colors={[...colors]}
    start={{x: 0, y: 0}}
    end={{x: 1, y: 1}}
    pointerEvents="none"
    style={StyleSheet.absoluteFill}
  />
);
