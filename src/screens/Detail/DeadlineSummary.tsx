import {StyleSheet} from 'react-native';
import {Bullet} from '../../components/basics/Bullet';
import {Icon, type IconName} from '../../components/basics/Icon';
import {Inline, Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {SummaryCard, SummaryDivider} from '../../components/layout/SummaryCard';
import {
  closingWords,
  statusWord,
} from '../../components/procedures/closingWords';
import {Countdown} from '../../components/procedures/Countdown';
import {missingDate} from '../../components/procedures/dateLine';
import {shiftToOpenDay} from '../../domain/calendar/shifting';
import {
  isOverdue,
  isPending,
  type Procedure,
} from '../../domain/procedures/procedure';
import {useToday, useWording} from '../../hooks/useStore';
import type {Wording} from '../../i18n/wording';

function remarksOn(procedure: Procedure, wording: Wording) {
  const {t, language, fullDay, plainDay} = wording;
  const {status, submittedAt, dueDate, standardDate, guideline} = procedure;
  const remarks: {icon: IconName; text: string}[] = [];
  const add = (icon: IconName, text: string) => remarks.push({icon, text});

  if (status !== 'open') {
    add(
      status === 'submitted' ? 'check' : 'minus-circle',
      submittedAt
        ? t(closingWords(procedure).on, {date: fullDay(submittedAt)})
        : t(statusWord(procedure)),
    );
  }
  if (guideline?.opensOn && standardDate) {
    const from = plainDay(guideline.opensOn);
    add('calendar', t('detail.window', {from, to: plainDay(standardDate)}));
  }
  if (procedure.shifted && dueDate) {
    const reasons = [...shiftToOpenDay(dueDate).closures]
      .map(closure =>
        typeof closure === 'string'
          ? t(`closure.${closure}`)
          : closure[language],
      )
      .join(t('closure.then'));
    add(
      'corner-down-right',
      t('detail.shifted', {date: fullDay(dueDate), reasons}),
    );
  }
  if (procedure.userOverrideDate && standardDate) {
    add(
      'edit-2',
      t(guideline ? 'detail.overridden' : 'custom.overridden', {
        date: fullDay(standardDate),
      }),
    );
  }
  return remarks;
}

export function DeadlineSummary({
  procedure,
  onPress,
}: {
  procedure: Procedure;
  onPress?(): void;
}) {
  const wording = useWording();
  const today = useToday();
  const due = procedure.effectiveDueDate;
  const remarks = remarksOn(procedure, wording);
  return (
    <SummaryCard onPress={onPress} overdue={isOverdue(procedure, today)}>
      <Inline gap="xs" wrap style={styles.top}>
        <Stack fill={!due} style={styles.date}>
          <Text size="small" ink="onHeader">
            {wording.t('detail.deadline')}
          </Text>
          <Text size="large" ink="onHeader">
            {due ? wording.fullDay(due) : missingDate(procedure, wording)}
          </Text>
        </Stack>
        {isPending(procedure) && (
          <Countdown due={procedure.effectiveDueDate} size="figure" />
        )}
        {procedure.status === 'submitted' && (
          <Icon name="check-circle" ink="onHeader" size={32} />
        )}
        {onPress && <Icon name="chevron-right" ink="onHeader" size={24} />}
      </Inline>
      {remarks.length > 0 && <SummaryDivider />}
      {remarks.map(remark => (
        <Bullet key={remark.icon} {...remark} ink="onHeader" />
      ))}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  top: {justifyContent: 'space-between'},
  date: {maxWidth: '100%'},
});
