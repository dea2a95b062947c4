import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Day} from '../../data/vocabulary';
import {
  isOpen,
  isOverdue,
  isPending,
  type Procedure,
} from '../../domain/procedures/procedure';
import {useCountdown} from '../../hooks/useCountdown';
import {useToday, useWording} from '../../hooks/useStore';
import {space} from '../../styles/metrics';
import {Card} from '../basics/Card';
import {Chip} from '../basics/Chip';
import {chevron, RowContent} from '../basics/Row';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {dateLine} from './dateLine';
import {CATEGORY_EMBLEMS} from './emblems';
import {StatusChip} from './StatusChip';

function DaysLeft({due, overdue}: {due: Day; overdue: boolean}) {
  const {text} = useCountdown(due);
  return overdue ? <Chip tone="red" label={text} /> : <Text bold>{text}</Text>;
}

interface Props {
  procedure: Procedure;
}

function ProcedureCardContent({procedure}: Props) {
  const navigation = useNavigation();
  const wording = useWording();
  const today = useToday();
  const overdue = isOverdue(procedure, today);
  const {icon, tone} = CATEGORY_EMBLEMS[procedure.category];
  const undated = isOpen(procedure) && !procedure.effectiveDueDate;
  const taxYear = procedure.guideline?.taxYear;
  const status = (
    <>
      {isPending(procedure) && (
        <DaysLeft due={procedure.effectiveDueDate} overdue={overdue} />
      )}
      <StatusChip procedure={procedure} />
    </>
  );
  return (
    <Card onPress={() => navigation.navigate('Detail', {id: procedure.id})}>
      <RowContent
        emblem={{icon, tone: overdue ? 'red' : tone}}
        title={taxYear ? procedure.shortTitle : procedure.title}
        details={[
          taxYear !== undefined && wording.taxYear(taxYear),
          dateLine(procedure, today, wording),
        ]}
        trailing={
          undated || overdue ? (
            chevron
          ) : (
            <Stack style={styles.beside}>{status}</Stack>
          )
        }>
        {overdue && (
          <Inline gap="xs" wrap style={styles.beneath}>
            {status}
          </Inline>
        )}
      </RowContent>
    </Card>
  );
}

// Each edit derives every procedure anew, so they are compared by their fields.
export const ProcedureCard = memo(ProcedureCardContent, (before, after) =>
  shallowEqual(before.procedure, after.procedure),
);

const styles = StyleSheet.create({
  beside: {alignItems: 'flex-end', maxWidth: '34%'},
  // "123 days overdue" is too long to stand beside a title.
  beneath: {paddingTop: space.xs},
});
