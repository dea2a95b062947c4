import {LOAN_CLAIMS, type LoanClaim} from '../../data/vocabulary';
import {transitionFor} from '../../domain/deduction';
import {firstYearOf, hasLoan, isNew} from '../../domain/home';
import {LENDER_ANSWERS} from '../../domain/household';
import {useWording} from '../../hooks/useStore';
import type {Emblem} from '../basics/Icon';
import {CardChoice, PillChoice, YesNoChoice} from '../inputs/Choices';
import {NoDeductionNotice} from '../procedures/NoDeductionNotice';
import {useAnswers} from './useAnswers';

const EMBLEMS: Record<LoanClaim, Emblem> = {
  employer: {icon: 'briefcase', tone: 'indigo'},
  selfFiled: {icon: 'edit-3', tone: 'blue'},
  noLoan: {icon: 'slash', tone: 'grey'},
};

export function LoanQuestions() {
  const {t, plainDay} = useWording();
  const {home, field} = useAnswers();
  const transition = home && transitionFor(home);
  return (
    <>
      <CardChoice
        {...field('loanClaim')}
        label={t('profile.loanClaim')}
        labelHidden
        options={LOAN_CLAIMS.map(value => ({
          value,
          label: t(`loanClaim.${value}.label`),
          detail: t(`loanClaim.${value}.detail`),
          emblem: EMBLEMS[value],
        }))}
      />
      {home && hasLoan(home) && (
        <>
          <YesNoChoice
            {...field('childOrYoungCouple')}
            label={t('profile.family')}
            help={t('profile.familyHelp', {year: firstYearOf(home)})}
          />
          <PillChoice
            {...field('lenderReporting')}
            label={t('profile.lenderReporting')}
            help={t('profile.lenderReportingHelp')}
            columns={3}
            options={LENDER_ANSWERS.map(value => ({
              value,
              label: t(`common.${value}`),
            }))}
          />
          {!isNew(home) && (
            <YesNoChoice
              {...field('dealerRenovated')}
              label={t('profile.dealerRenovated')}
              help={t('profile.dealerRenovatedHelp')}
            />
          )}
        </>
      )}
      {transition && (
        <YesNoChoice
          {...field('earlyPermit')}
          label={t('profile.earlyPermit', {
            permitBy: plainDay(transition.permitBy),
            builtBy: plainDay(transition.builtBy),
          })}
          help={t('profile.earlyPermitHelp')}
        />
      )}
      {home && <NoDeductionNotice home={home} />}
    </>
  );
}
