import {StyleSheet} from 'react-native';
import type {Ink} from '../../styles/colors';
import {Icon, type IconName} from './Icon';
import {Inline} from './Stack';
import {Text} from './Text';

interface Props {
  icon: IconName;
  text: string;
  iconInk?: Ink;
  ink?: Ink;
}

/** A short paragraph led by a small icon. */
export function Bullet({icon, text, ink, iconInk = ink}: Props) {
  return (
    <Inline gap="sm" style={styles.bullet}>
      <Icon name={icon} ink={iconInk} size={16} leadsText />
      <Text size="small" ink={ink} style={styles.text}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bullet: {alignItems: 'flex-start'},
  text: {flex: 1},
});
