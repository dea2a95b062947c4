import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../styles/metrics';
import {useRowLine} from './Card';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  /** Looks like a link within a row, not a row of its own. */
  link?: boolean;
  /** A plain string is set as a paragraph. */
  children: ReactNode;
}

export function Disclosure({title, link, children}: Props) {
  const line = useRowLine();
  const ink = link ? 'accent' : undefined;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.toggle, !link && line]}>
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
    </>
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
