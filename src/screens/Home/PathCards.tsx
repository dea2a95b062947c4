import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/basics/Card';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {
  chevron,
  RowContent,
  type RowContentProps,
} from '../../components/basics/Row';
import {Section} from '../../components/layout/Section';
import {CATEGORY_EMBLEMS} from '../../components/procedures/emblems';
import {closedProgress, type Progress} from '../../domain/progress';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {
  selectGiftPath,
  selectHasNoSubsidy,
  selectSubsidySteps,
} from '../../store/selectors';

interface Props extends RowContentProps {
  screen: 'Gift' | 'Subsidies';
  progress: Progress;
}

function PathCard({screen, progress, details = [], ...row}: Props) {
  const {t} = useWording();
  const navigation = useNavigation();
  const started = progress.total > 0;
  return (
    <Card onPress={() => navigation.navigate(screen)}>
      <RowContent
        {...row}
        bold
        details={[started && t('count.steps', {...progress}), ...details]}
        trailing={chevron}
      />
      {started && <ProgressBar {...progress} />}
    </Card>
  );
}

function GiftCard() {
  const {t} = useWording();
  const path = useHomeSelector(selectGiftPath);
  if (!path) {
    return null;
  }
  const atRisk = path.steps.some(({state}) => state === 'atRisk');
  const next =
    path.current && t('gift.next', {step: t(`gift.step.${path.current.name}`)});
  return (
    <PathCard
      screen="Gift"
      emblem={CATEGORY_EMBLEMS.gift}
      title={t('gift.title')}
      details={[atRisk ? t('gift.needsAttention') : next]}
      progress={path.progress}
    />
  );
}

function SubsidiesCard() {
  const {t} = useWording();
  const steps = useHomeSelector(selectSubsidySteps);
  const hasNone = useHomeSelector(selectHasNoSubsidy);
  return (
    <PathCard
      screen="Subsidies"
      emblem={CATEGORY_EMBLEMS.subsidy}
      title={t('subsidies.title')}
      details={[
        steps.length === 0 &&
          t(hasNone ? 'subsidies.noneChosen' : 'subsidies.choose'),
      ]}
      progress={closedProgress(steps)}
    />
  );
}

export function PathCards() {
  const {t} = useWording();
  return (
    <Section title={t('home.paths')}>
      <GiftCard />
      <SubsidiesCard />
    </Section>
  );
}
