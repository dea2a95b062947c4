import {StackActions, useNavigation} from '@react-navigation/native';
import {Notice} from '../../components/basics/Notice';
import {CATEGORY_EMBLEMS} from '../../components/procedures/emblems';
import {yearOf} from '../../domain/calendar/days';
import {undatedYearEnd} from '../../domain/procedures/dateChoices';
import {draftRenewal} from '../../domain/procedures/followUps';
import type {Procedure} from '../../domain/procedures/procedure';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectProcedures} from '../../store/selectors';

interface Props {
  finished: Procedure;
}

function CompanyDeadlinePrompt({finished}: Props) {
  const {t, language} = useWording();
  const navigation = useNavigation();
  const next = undatedYearEnd(
    useHomeSelector(selectProcedures),
    yearOf(useToday()),
  );
  const label = next?.guideline?.template.datePrompt?.[language];
  return next && label ? (
    <Notice
      {...CATEGORY_EMBLEMS.yearEnd}
      text={t(
        finished.category === 'yearEnd'
          ? 'detail.nextYearEnd'
          : 'detail.firstYearEnd',
      )}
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

function RenewalPrompt({finished}: Props) {
  const {t, language} = useWording();
  const navigation = useNavigation();
  const draft = draftRenewal(
    finished,
    useHomeSelector(selectProcedures),
    language,
  );
  return (
    draft && (
      <Notice
        {...CATEGORY_EMBLEMS.insurance}
        text={t('detail.nextRenewal')}
        action={{
          label: t('detail.enterRenewal'),
          onPress: () => navigation.navigate('DeadlineForm', draft),
        }}
      />
    )
  );
}

/** What comes round again leads on to its next date, or reminders would stop. */
export function NextDatePrompt({finished}: Props) {
  const {templateKey, category} = finished;
  if (templateKey === 'firstReturn' || templateKey === 'yearEnd') {
    return <CompanyDeadlinePrompt finished={finished} />;
  }
  return category === 'insurance' && <RenewalPrompt finished={finished} />;
}
