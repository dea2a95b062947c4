import {StyleSheet} from 'react-native';
import {IconDisc, type Emblem} from '../basics/Icon';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

interface Props extends Emblem {
  title: string;
  text: string;
  discSize?: number;
}

/** Heads a welcome page, or fills an empty screen. */
export function Hero({title, text, discSize = 80, ...emblem}: Props) {
  return (
    <Stack gap="lg" style={styles.hero}>
      <IconDisc {...emblem} size={discSize} />
      <Stack gap="xs">
        <Text role="heading" size="large" bold centered>
          {title}
        </Text>
        <Text ink="muted" centered>
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center'},
});
