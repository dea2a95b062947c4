import {Formik} from 'formik';
import {useEffect, useState} from 'react';
import {TOPICS} from '../../components/profile/topics';
import {useReplaceRecord} from '../../components/restore/useReplaceRecord';
import {useServices} from '../../contexts/ServicesContext';
import {BLANK_ENTRY, createHousehold} from '../../domain/household';
import {
  BLANK_ANSWERS,
  factsFrom,
  type ProfileAnswers,
} from '../../domain/profileAnswers';
import {profileForm} from '../../domain/validation/forms';
import {useFormRules} from '../../hooks/useFormRules';
import {useAppSelector} from '../../hooks/useStore';
import {TopicPage} from './TopicPage';
import {WelcomePage} from './WelcomePage';

const WELCOME = -1;

export function OnboardingScreen() {
  const {clock, system} = useServices();
  const language = useAppSelector(state => state.session.onboardingLanguage);
  const validate = useFormRules(profileForm);
  const {replace, overwriteSheet} = useReplaceRecord();
  const [page, setPage] = useState(WELCOME);
  const topic = TOPICS[page];

  useEffect(
    () =>
      system.onBackPress(() => {
        setPage(Math.max(WELCOME, page - 1));
        return page !== WELCOME;
      }),
    [system, page],
  );

  async function finish(answers: ProfileAnswers) {
    const home = factsFrom(answers);
    const userOverrideDate = answers.acquisitionTaxDate;
    if (home) {
      await replace({
        ...createHousehold({...home, language}, clock.now()),
        procedures: userOverrideDate
          ? {acquisitionTax: {...BLANK_ENTRY, userOverrideDate}}
          : {},
      });
    }
  }

  return (
    <>
      <Formik
        initialValues={BLANK_ANSWERS}
        validate={validate}
        onSubmit={finish}>
        {topic ? (
          <TopicPage key={page} topic={topic} page={page} onTurn={setPage} />
        ) : (
          <WelcomePage onAccept={() => setPage(0)} />
        )}
      </Formik>
      {overwriteSheet}
    </>
  );
}
