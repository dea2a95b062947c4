import {Notice} from '../../components/basics/Notice';
import {Inline} from '../../components/basics/Stack';
import {Pill, PillChoice} from '../../components/inputs/Choices';
import {DateField} from '../../components/inputs/DateField';
import {Field} from '../../components/inputs/Field';
import {TextField} from '../../components/inputs/TextField';
import {CATEGORIES, type Day} from '../../data/vocabulary';
import {categoryShifts, shiftToOpenDay} from '../../domain/calendar/shifting';
import type {CustomDeadline} from '../../domain/household';
import {withMember} from '../../domain/lists';
import {groupFinder} from '../../domain/procedures/groups';
import {LIMITS} from '../../domain/validation/fields';
import {REMINDER_OFFSETS} from '../../domain/validation/forms';
import {useFormField} from '../../hooks/useFormField';
import {useToday, useWording} from '../../hooks/useStore';

export interface DeadlineValues extends Omit<CustomDeadline, 'dueDate'> {
  dueDate: Day | null;
  note: string;
}

const KINDS = [...new Set(['custom' as const, ...CATEGORIES])];

export function DeadlineFields() {
  const {t, fullDay} = useWording();
  const groupOf = groupFinder(useToday());
  const field = useFormField<DeadlineValues>();
  const textField = (name: 'title' | 'note') => {
    const {value, error, onChange} = field(name);
    return {
      label: t(`custom.${name}`),
      placeholder: t(`custom.${name}Example`),
      limit: LIMITS[name],
      initialText: value,
      onChangeText: onChange,
      error,
    };
  };
  const date = field('dueDate');
  const kind = field('category');
  const offsets = field('reminderOffsets');
  const effective =
    date.value && categoryShifts(kind.value)
      ? shiftToOpenDay(date.value).day
      : date.value;

  return (
    <>
      <TextField {...textField('title')} />
      <DateField
        {...date}
        label={t('custom.date')}
        help={effective && !groupOf(effective) ? t('custom.farOff') : undefined}
      />
      {effective !== null && effective !== date.value && (
        <Notice
          tone="indigo"
          icon="corner-down-right"
          text={t('custom.shiftsTo', {date: fullDay(effective)})}
        />
      )}
      <PillChoice
        {...kind}
        label={t('custom.kind')}
        help={t('custom.kindHelp')}
        options={KINDS.map(value => ({value, label: t(`category.${value}`)}))}
      />
      <Field
        label={t('custom.reminders')}
        help={offsets.value.length === 0 ? t('custom.noReminders') : undefined}>
        <Inline role="group" aria-label={t('custom.reminders')} gap="sm" wrap>
          {REMINDER_OFFSETS.map(count => {
            const checked = offsets.value.includes(count);
            return (
              <Pill
                key={count}
                role="checkbox"
                columns={2}
                label={t('custom.offset', {count})}
                checked={checked}
                onPress={() =>
                  offsets.onChange(withMember(offsets.value, count, !checked))
                }
              />
            );
          })}
        </Inline>
      </Field>
      <TextField {...textField('note')} multiline help={t('custom.privacy')} />
    </>
  );
}
