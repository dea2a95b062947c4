import {Bullet} from '../../components/basics/Bullet';
import {Figure} from '../../components/basics/Figure';
import {Inline, Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {
  HeadlineCard,
  SummaryCard,
  SummaryDivider,
} from '../../components/layout/SummaryCard';
import {yearOf} from '../../domain/calendar/days';
import {
  deductionFor,
  deductionGapOf,
  endingRepaymentOf,
} from '../../domain/deduction';
import {firstYearOf} from '../../domain/home';
import type {Profile} from '../../domain/household';
import {useWording} from '../../hooks/useStore';

export function DeductionSummary({profile}: {profile: Profile}) {
  const {t, language} = useWording();
  const deduction = deductionFor(profile);

  if (!deduction?.years || deduction.loanLimitManYen === null) {
    const outcome = deductionGapOf(profile) ?? 'none';
    return (
      <HeadlineCard
        icon="info"
        headline={t(`deduction.${outcome}.title`, {year: firstYearOf(profile)})}
        below={t(`deduction.${outcome}.text`)}
      />
    );
  }
  const figure = (name: 'years' | 'limit', value: number) => (
    <Stack>
      <Text size="small" ink="onHeader">
        {t(`deduction.${name}`)}
      </Text>
      <Figure
        size="figure"
        figure={value.toLocaleString(language)}
        unit={t(`deduction.${name}Unit`)}
      />
    </Stack>
  );
  const repaid = endingRepaymentOf(profile);
  const addOn = deduction.familyAddOnManYen;
  return (
    <SummaryCard>
      <Inline gap="xl" wrap>
        {figure('years', deduction.years)}
        {figure('limit', deduction.loanLimitManYen)}
      </Inline>
      <SummaryDivider />
      {repaid !== null && (
        <Bullet
          icon="flag"
          ink="onHeader"
          text={t('repayment.stops', {year: yearOf(repaid)})}
        />
      )}
      {profile.childOrYoungCouple && (
        <Bullet
          icon="users"
          ink="onHeader"
          text={t(addOn ? 'deduction.addOn' : 'deduction.noAddOn', {
            amount: addOn.toLocaleString(language),
          })}
        />
      )}
      <Bullet icon="info" ink="onHeader" text={t('deduction.limitMeaning')} />
    </SummaryCard>
  );
}
