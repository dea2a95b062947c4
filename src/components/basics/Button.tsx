import {useWindowDimensions} from 'react-native';
import {themedStyles} from '../../contexts/ThemeContext';
import {fixedColors, type Ink} from '../../styles/colors';
import {NARROW_PHONE, radius, space} from '../../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  link: 'accent',
  danger: 'red',
} as const;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  ink?: Ink;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  ink = INKS[variant],
  style,
  ...rest
}: Props & {variant?: keyof typeof INKS}) {
  const styles = useStyles();
  const isLink = variant === 'link';
  return (
    <Touchable
      style={[styles.base, !isLink && styles.boxed, styles[variant], style]}
      {...rest}>
      {icon && <Icon name={icon} ink={ink} size={isLink ? 16 : 18} />}
      <Text ink={ink} bold={!isLink} centered={!isLink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** On a narrow phone it drops its label, so as to cover less of the list. */
export function FloatingButton(props: Props & {icon: IconName}) {
  const styles = useStyles();
  return useWindowDimensions().width < NARROW_PHONE ? (
    <IconButton {...props} ink="onAccent" style={styles.floating} />
  ) : (
    <Button {...props} style={[styles.floating, styles.extended]} />
  );
}

export function IconButton({
  label,
  icon,
  ink,
  style,
  ...rest
}: Props & {icon: IconName}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconOnly, style]} {...rest}>
      <Icon name={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  base: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  boxed: {
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  primary: {backgroundColor: palette.accent},
  floating: {
    minHeight: 56,
    minWidth: 56,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    boxShadow: fixedColors.floatingShadow,
  },
  extended: {paddingHorizontal: space.gutter},
  secondary: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  danger: {backgroundColor: palette.tones.red.tint},
  link: {justifyContent: 'flex-start'},
  label: {flexShrink: 1},
  iconOnly: {alignItems: 'center'},
}));
