import {useNavigation} from '@react-navigation/native';
import {Icon} from '../../components/basics/Icon';
import {Inline, Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {
  HeadlineCard,
  SummaryCard,
  SummaryDivider,
} from '../../components/layout/SummaryCard';
import {Countdown} from '../../components/procedures/Countdown';
import {dateLine} from '../../components/procedures/dateLine';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectPending, selectUndated} from '../../store/selectors';

export function NearestCard() {
  const wording = useWording();
  const {t} = wording;
  const navigation = useNavigation();
  const today = useToday();
  const [nearest] = useHomeSelector(selectPending);
  const count = useHomeSelector(selectUndated).length;

  if (!nearest) {
    return (
      <HeadlineCard
        icon="check-circle"
        headline={t('home.caughtUp')}
        below={
          count > 0 ? t('home.stillUndated', {count}) : t('home.nothingLeft')
        }
      />
    );
  }
  const due = nearest.effectiveDueDate;
  return (
    <SummaryCard
      overdue={due < today}
      onPress={() => navigation.navigate('Detail', {id: nearest.id})}>
      <Inline>
        <Stack fill>
          {due >= today && (
            <Text size="small" ink="onHeader">
              {t(due === today ? 'home.next' : 'home.nextIn')}
            </Text>
          )}
          <Countdown due={due} size="count" />
        </Stack>
        <Icon name="chevron-right" ink="onHeader" size={24} />
      </Inline>
      <SummaryDivider />
      <Stack>
        <Text size="heading" ink="onHeader" bold>
          {nearest.title}
        </Text>
        <Text size="small" ink="onHeader">
          {dateLine(nearest, today, wording)}
          {due < today && `\n${t('home.whatNow')}`}
        </Text>
      </Stack>
    </SummaryCard>
  );
}
