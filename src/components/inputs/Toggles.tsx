import {View} from 'react-native';
import {themedStyles} from '../../contexts/ThemeContext';
import {fixedColors} from '../../styles/colors';
import {radius} from '../../styles/metrics';
import {Icon} from '../basics/Icon';
import {Row, type RowContentProps} from '../basics/Row';

interface Props extends Pick<RowContentProps, 'title' | 'details' | 'emblem'> {
  value: boolean;
  onChange(value: boolean): void;
  'aria-label'?: string;
}

export function Tick({checked, round}: {checked: boolean; round?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.ticked]}>
      {checked && <Icon name="check" ink="onAccent" size={16} />}
    </View>
  );
}

export function CheckRow({value, onChange, ...row}: Props) {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<Tick checked={value} />}
      trailing={null}
    />
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({value, onChange, ...row}: Props) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {borderRadius: radius.pill},
  ticked: {backgroundColor: palette.accent, borderColor: palette.accent},
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: fixedColors.positive},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.onHeader,
  },
}));
