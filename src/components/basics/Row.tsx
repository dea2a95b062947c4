import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/metrics';
import {useRowLine} from './Card';
import {Icon, IconDisc, type Emblem} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface RowContentProps {
  title: string;
  /** Each line that is not empty stands under the title. */
  details?: (string | false | null | undefined)[];
  bold?: boolean;
  emblem?: Emblem;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export const chevron = <Icon name="chevron-right" />;

// Rows are most of what a screen mounts, so each has as few views as it can.
function cellsOf(row: RowContentProps) {
  const lines = row.details?.filter(Boolean).join('\n');
  return (
    <>
      {row.emblem ? <IconDisc {...row.emblem} /> : row.leading}
      <View style={styles.words}>
        <Text bold={row.bold}>{row.title}</Text>
        {lines ? (
          <Text size="small" ink="muted">
            {lines}
          </Text>
        ) : null}
        {row.children}
      </View>
      {row.trailing}
    </>
  );
}

export function RowContent(props: RowContentProps) {
  return <View style={styles.cells}>{cellsOf(props)}</View>;
}

/** A row of a `CardGroup` that does something when pressed. */
export function Row({
  title,
  details,
  emblem,
  leading,
  trailing = chevron,
  ...control
}: RowContentProps & TouchableProps) {
  const line = useRowLine();
  return (
    <Touchable style={[styles.cells, styles.row, line]} {...control}>
      {cellsOf({title, details, emblem, leading, trailing})}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
  row: {paddingVertical: space.md},
});
