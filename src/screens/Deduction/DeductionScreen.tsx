import {Bullet} from '../../components/basics/Bullet';
import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import {Row} from '../../components/basics/Row';
import {Screen} from '../../components/layout/Screen';
import {Footnote, Section} from '../../components/layout/Section';
import {CostlyDates} from '../../components/procedures/CostlyDates';
import {SourceList} from '../../components/procedures/SourceList';
import {rules} from '../../data/rules';
import {costlyLoanDates} from '../../domain/costlyDates';
import {fitted} from '../../domain/facts';
import {energyCategoryOf, firstYearOf, hasLoan} from '../../domain/home';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectFacts, selectProfile} from '../../store/selectors';
import {DeductionSummary} from './DeductionSummary';
import {EarlyRepayment} from './EarlyRepayment';

export function DeductionScreen({navigation}: ScreenProps<'Deduction'>) {
  const {t, language, year} = useWording();
  const profile = useHomeSelector(selectProfile);
  const facts = useHomeSelector(selectFacts);
  return (
    <Screen
      title={t('deduction.title')}
      summary={<DeductionSummary profile={profile} />}>
      <CostlyDates notices={costlyLoanDates(profile)} />
      <Section title={t('deduction.basedOn')}>
        <CardGroup>
          <Row
            emblem={{icon: 'home', tone: 'indigo'}}
            title={t(`houseType.${profile.houseType}.label`)}
            details={[
              t(`energy.${energyCategoryOf(profile)}.label`),
              hasLoan(profile) &&
                t('deduction.firstYear', {year: year(firstYearOf(profile))}),
            ]}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </CardGroup>
      </Section>
      {hasLoan(profile) && (
        <>
          <EarlyRepayment profile={profile} />
          <CardGroup>
            <Disclosure title={t('deduction.conditions')}>
              {fitted(rules.deduction.conditions, facts).map(({text}) => (
                <Bullet
                  key={text.en}
                  icon="check"
                  iconInk="accent"
                  text={text[language]}
                />
              ))}
            </Disclosure>
            <Disclosure title={t('detail.basis')}>
              <SourceList sources={rules.deduction.sources} />
            </Disclosure>
          </CardGroup>
        </>
      )}
      <Footnote text={t('disclaimers.askAdvisor')} />
    </Screen>
  );
}
