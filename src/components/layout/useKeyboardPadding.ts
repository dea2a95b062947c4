import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../styles/metrics';

/** The props of every `KeyboardAvoidingView`. */
export const useKeyboardPadding = () => ({
  // Edge-to-edge Android no longer resizes for the keyboard, so both phones pad.
  behavior: 'padding' as const,
  // The keyboard covers the home bar, so the room kept for that is given back.
  keyboardVerticalOffset: Math.min(0, space.md - useSafeAreaInsets().bottom),
});
