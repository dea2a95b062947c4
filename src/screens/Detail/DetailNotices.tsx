import {Notice} from '../../components/basics/Notice';
import {CostlyDates} from '../../components/procedures/CostlyDates';
import {LateGiftNotice} from '../../components/procedures/LateGiftNotice';
import {NoDeductionNotice} from '../../components/procedures/NoDeductionNotice';
import {OverdueNotice} from '../../components/procedures/OverdueNotice';
import {lastOpenDay} from '../../domain/calendar/shifting';
import {costlyGiftDates, costlyLoanDates} from '../../domain/costlyDates';
import {
  isOpen,
  isOverdue,
  type Procedure,
} from '../../domain/procedures/procedure';
import {
  useHomeSelector,
  useSaveEntry,
  useToday,
  useWording,
} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';
import {NextDatePrompt} from './NextDatePrompt';

/** Says so where a limit that goes with a shifted deadline may not shift. */
function ShiftWarning({procedure}: {procedure: Procedure}) {
  const {t, language, nearDay} = useWording();
  const today = useToday();
  const {shifted, dueDate, guideline} = procedure;
  const warning = guideline?.template.ifShifted;
  if (!warning || !shifted || !dueDate || isOverdue(procedure, today)) {
    return null;
  }
  const safeDay = lastOpenDay(dueDate);
  return (
    <Notice
      title={
        safeDay < today
          ? t('detail.goSoon')
          : t('detail.aimFor', {date: nearDay(safeDay, today)})
      }
      text={warning[language]}
    />
  );
}

export function DetailNotices({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  const profile = useHomeSelector(selectProfile);
  const saveEntry = useSaveEntry(procedure.id);
  const {templateKey, status} = procedure;

  if (!isOpen(procedure)) {
    return (
      status === 'submitted' && (
        <>
          <LateGiftNotice procedure={procedure} />
          <NextDatePrompt finished={procedure} />
        </>
      )
    );
  }
  return (
    <>
      <OverdueNotice procedure={procedure} />
      <ShiftWarning procedure={procedure} />
      {procedure.unconfirmed && (
        <Notice
          text={t('offer.unconfirmedHelp')}
          action={{
            label: t('offer.checked'),
            onPress: () => saveEntry({unconfirmed: false}),
          }}
        />
      )}
      {templateKey === 'firstReturn' && (
        <>
          <CostlyDates notices={costlyLoanDates(profile)} />
          <NoDeductionNotice home={profile} />
        </>
      )}
      {templateKey === 'giftDeclaration' && (
        <CostlyDates notices={costlyGiftDates(profile)} />
      )}
    </>
  );
}
