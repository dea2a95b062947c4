import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../styles/metrics';
import {Icon, IconDisc, type Emblem} from './Icon';
import {Inline, Stack} from './Stack';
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
}

export const chevron = <Icon name="chevron-right" />;

export function RowContent(props: RowContentProps & {children?: ReactNode}) {
  const {title, details = [], bold, emblem, leading, trailing} = props;
  return (
    <Inline>
      {emblem ? <IconDisc {...emblem} /> : leading}
      <Stack fill>
        <Text bold={bold}>{title}</Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} size="small" ink="muted">
            {line}
          </Text>
        ))}
        {props.children}
      </Stack>
      {trailing}
    </Inline>
  );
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
  return (
    <Touchable style={styles.row} {...control}>
      <RowContent {...{title, details, emblem, leading, trailing}} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.md},
});
