import {themedStyles} from '../../contexts/ThemeContext';
import {useWording} from '../../hooks/useStore';
import {radius, space} from '../../styles/metrics';
import {Card} from '../basics/Card';
import {Icon, type Emblem} from '../basics/Icon';
import {RowContent} from '../basics/Row';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Field, type FieldProps} from './Field';
import {Tick} from './Toggles';

const GAP_PERCENT = 2.2;

interface Props<Value> extends FieldProps {
  options: {value: Value; label: string; detail?: string; emblem?: Emblem}[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

interface PillProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  /** Lines pills up in a grid, where their labels are short enough. */
  columns?: number;
  onPress(): void;
}

export function Pill({label, checked, columns, ...control}: PillProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...control}
      aria-checked={checked}
      style={[
        styles.pill,
        checked && styles.chosen,
        columns !== undefined && {minWidth: `${100 / columns - GAP_PERCENT}%`},
      ]}>
      {checked && <Icon name="check" ink="indigo" size={16} />}
      <Text ink={checked ? 'indigo' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few short answers. */
export function PillChoice<Value>(
  props: Props<Value> & Pick<PillProps, 'columns'>,
) {
  const {options, value, onChange, columns, ...field} = props;
  return (
    <Field {...field}>
      <Inline role="radiogroup" aria-label={field.label} gap="sm" wrap>
        {options.map(option => (
          <Pill
            key={String(option.value)}
            role="radio"
            columns={columns}
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

export function YesNoChoice(props: Omit<Props<boolean>, 'options'>) {
  const {t} = useWording();
  const options = [
    {value: true, label: t('common.yes')},
    {value: false, label: t('common.no')},
  ];
  return <PillChoice {...props} options={options} columns={3} />;
}

/** One of a few answers that each need a line of explanation. */
export function CardChoice<Value>(props: Props<Value>) {
  const {options, value, onChange, ...field} = props;
  return (
    <Field {...field}>
      <Stack role="radiogroup" aria-label={field.label} gap="sm">
        {options.map(option => (
          <Card
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            highlighted={option.value === value}
            onPress={() => onChange(option.value)}>
            <RowContent
              bold
              title={option.label}
              details={[option.detail]}
              emblem={option.emblem}
              trailing={<Tick round checked={option.value === value} />}
            />
          </Card>
        ))}
      </Stack>
    </Field>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: {
    // Makes room for the check mark, so that its neighbours hardly move.
    paddingHorizontal: space.sm,
    borderColor: palette.accent,
    backgroundColor: palette.tones.indigo.tint,
  },
  label: {flexShrink: 1},
}));
