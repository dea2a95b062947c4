import {View} from 'react-native';
import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import {Notice} from '../../components/basics/Notice';
import {Stack} from '../../components/basics/Stack';
import {Screen} from '../../components/layout/Screen';
import {Footnote, Section} from '../../components/layout/Section';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {CostlyDates} from '../../components/procedures/CostlyDates';
import {LateGiftNotice} from '../../components/procedures/LateGiftNotice';
import {OverdueNotice} from '../../components/procedures/OverdueNotice';
import {ProcedureCard} from '../../components/procedures/ProcedureCard';
import {rules} from '../../data/rules';
import {costlyGiftDates} from '../../domain/costlyDates';
import {declaresGift} from '../../domain/procedures/guidance';
import {wasFiledLate} from '../../domain/procedures/procedure';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {
  selectGiftPath,
  selectProcedures,
  selectProfile,
} from '../../store/selectors';
import {GiftStop} from './GiftStop';

export function GiftScreen() {
  const {t, language, year} = useWording();
  const profile = useHomeSelector(selectProfile);
  const path = useHomeSelector(selectGiftPath);
  const others = useHomeSelector(selectProcedures).filter(
    item => declaresGift(item) && !item.guideline,
  );
  if (!path) {
    return (
      <Screen title={t('gift.title')}>
        <Notice tone="blue" icon="info" text={t('gift.noGift')} />
      </Screen>
    );
  }
  // The first step says all that there is to say about ridge-raising.
  const notices = costlyGiftDates(profile).filter(
    ({kind}) => kind !== 'giftRidgeRaising',
  );
  return (
    <Screen
      title={t('gift.title')}
      summary={
        <HeadlineCard
          icon="gift"
          above={t('gift.receivedIn', {year: year(path.giftYear)})}
          headline={t('count.steps', {...path.progress})}
          progress={path.progress}
        />
      }>
      <Stack gap="sm">
        <OverdueNotice procedure={path.declaration} />
        <LateGiftNotice procedure={path.declaration} />
        {path.declaration.status === 'submitted' ? (
          !wasFiledLate(path.declaration) && (
            <Notice tone="green" icon="check-circle" text={t('gift.filed')} />
          )
        ) : (
          <Notice text={t('gift.zeroTax')} />
        )}
        {path.current && <CostlyDates notices={notices} />}
      </Stack>
      <View>
        {path.steps.map((step, index) => (
          <GiftStop
            key={step.name}
            path={path}
            step={step}
            number={index + 1}
          />
        ))}
      </View>
      {others.length > 0 && (
        <Section title={t('gift.others')}>
          {others.map(procedure => (
            <ProcedureCard key={procedure.id} procedure={procedure} />
          ))}
        </Section>
      )}
      <Section title={t('gift.conditions')}>
        <CardGroup>
          {rules.giftConditions.map(({title, text}) => (
            <Disclosure key={title.en} title={title[language]}>
              {text[language]}
            </Disclosure>
          ))}
        </CardGroup>
      </Section>
      <Footnote text={t('disclaimers.askAdvisor')} />
    </Screen>
  );
}
