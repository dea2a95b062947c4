import {StackActions, useNavigation} from '@react-navigation/native';
import {CardGroup} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {Row} from '../../components/basics/Row';
import {Section} from '../../components/layout/Section';
import {dateLine} from '../../components/procedures/dateLine';
import type {FollowUp} from '../../data/types';
import {fitted} from '../../domain/facts';
import {draftFollowUp, openFollowUp} from '../../domain/procedures/followUps';
import type {Procedure} from '../../domain/procedures/procedure';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {
  selectFacts,
  selectProcedures,
  selectProfile,
} from '../../store/selectors';

interface Props {
  procedure: Procedure;
}

function FollowUpRow({procedure, followUp}: Props & {followUp: FollowUp}) {
  const wording = useWording();
  const {t, language} = wording;
  const navigation = useNavigation();
  const today = useToday();
  const profile = useHomeSelector(selectProfile);
  const added = openFollowUp(followUp, useHomeSelector(selectProcedures));
  return added ? (
    <Row
      title={added.title}
      details={[t('detail.added', {date: dateLine(added, today, wording)})]}
      leading={<Icon name="check-circle" ink="green" />}
      onPress={() =>
        navigation.dispatch(StackActions.push('Detail', {id: added.id}))
      }
    />
  ) : (
    <Row
      title={followUp.title[language]}
      leading={<Icon name="plus-circle" ink="accent" />}
      trailing={null}
      onPress={() =>
        navigation.navigate(
          'DeadlineForm',
          draftFollowUp(followUp, procedure, profile, language),
        )
      }
    />
  );
}

export function FollowUps({procedure}: Props) {
  const {t} = useWording();
  const facts = useHomeSelector(selectFacts);
  const followUps = fitted(procedure.guideline?.template.followUps, facts);
  return (
    followUps.length > 0 && (
      <Section title={t('detail.followUps')}>
        <CardGroup>
          {followUps.map(followUp => (
            <FollowUpRow key={followUp.title.en} {...{procedure, followUp}} />
          ))}
        </CardGroup>
      </Section>
    )
  );
}
