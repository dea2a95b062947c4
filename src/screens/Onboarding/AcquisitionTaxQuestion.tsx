import {Notice} from '../../components/basics/Notice';
import {DateField} from '../../components/inputs/DateField';
import {HandoverChoices} from '../../components/procedures/HandoverChoices';
import {useAnswers} from '../../components/profile/useAnswers';
import {rules} from '../../data/rules';
import {prefectureOf} from '../../domain/home';
import {useWording} from '../../hooks/useStore';

/** Asked straight away, since the deadline may be only 10 days off. */
export function AcquisitionTaxQuestion() {
  const {t, language} = useWording();
  const {answers, field} = useAnswers();
  const {handoverDate, prefectureCode} = answers;
  const prefecture = prefectureOf(prefectureCode);
  const {datePrompt, dateHelp} = rules.templates.acquisitionTax;
  if (!handoverDate || !prefecture || prefecture.days !== null) {
    return null;
  }
  return (
    <>
      <Notice
        icon="percent"
        title={datePrompt?.[language]}
        text={t('profile.noFigure', {prefecture: prefecture.name[language]})}
      />
      <HandoverChoices
        {...field('acquisitionTaxDate')}
        kind="acquisitionTax"
        handoverDate={handoverDate}
      />
      <DateField
        {...field('acquisitionTaxDate')}
        label={t('profile.acquisitionTaxDate')}
        help={dateHelp?.[language]}
      />
    </>
  );
}
