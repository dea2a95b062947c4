import {StackActions, useNavigation} from '@react-navigation/native';
import {Notice} from '../../components/basics/Notice';
import {CostlyDates} from '../../components/procedures/CostlyDates';
import {NoDeductionNotice} from '../../components/procedures/NoDeductionNotice';
import {OverdueNotice} from '../../components/procedures/OverdueNotice';
import {yearOf} from '../../domain/calendar/days';
import {costlyGiftDates, costlyLoanDates} from '../../domain/costlyDates';
import {isOpen, type Procedure} from '../../domain/procedures/procedure';
import {
  useHomeSelector,
  useSaveEntry,
  useToday,
  useWording,
} from '../../hooks/useStore';
import {selectProcedures, selectProfile} from '../../store/selectors';

/** The first return leads on to the next thing that needs a date. */
function CompanyDeadlinePrompt() {
  const {t, language} = useWording();
  const navigation = useNavigation();
  const thisYear = yearOf(useToday());
  const next = useHomeSelector(selectProcedures).find(
    item =>
      item.templateKey === 'yearEnd' &&
      isOpen(item) &&
      (item.guideline?.taxYear ?? 0) >= thisYear,
  );
  const label = next?.guideline?.template.datePrompt?.[language];
  return next && label && !next.effectiveDueDate ? (
    <Notice
      tone="indigo"
      icon="briefcase"
      text={t('detail.nextYearEnd')}
      action={{
        label,
        onPress: () =>
          navigation.dispatch(
            StackActions.push('Detail', {id: next.id, editingDate: true}),
          ),
      }}
    />
  ) : null;
}

export function DetailNotices({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  const profile = useHomeSelector(selectProfile);
  const saveEntry = useSaveEntry(procedure.id);
  const {templateKey, status} = procedure;

  if (!isOpen(procedure)) {
    return (
      templateKey === 'firstReturn' &&
      status === 'submitted' && <CompanyDeadlinePrompt />
    );
  }
  return (
    <>
      <OverdueNotice procedure={procedure} />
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
