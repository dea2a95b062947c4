import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Ink} from '../../styles/colors';
import {space} from '../../styles/metrics';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  ink?: Ink;
  /** A plain string is set as a paragraph. */
  children: ReactNode;
}

export function Disclosure({title, ink, children}: Props) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}>
        <Text ink={ink} style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} ink={ink} />
      </Touchable>
      {open && (
        <Stack gap="sm" style={styles.body}>
          {typeof children === 'string' ? (
            <Text size="small" ink="muted">
              {children}
            </Text>
          ) : (
            children
          )}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  title: {flex: 1},
  body: {paddingBottom: space.md},
});
