import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Inline} from './Stack';

/** Buttons that share a line, the last one widest, or stack if they must. */
export function ButtonRow({children}: {children: ReactNode}) {
  const buttons = Children.toArray(children);
  return (
    <Inline gap="sm" wrap>
      {buttons.map((button, index) => (
        <View
          key={buttons.length - index}
          style={index === buttons.length - 1 ? styles.main : styles.other}>
          {button}
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  main: {flexGrow: 4, maxWidth: '100%'},
  other: {flexGrow: 1, maxWidth: '100%'},
});
