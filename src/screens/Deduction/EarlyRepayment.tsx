import {useState} from 'react';
import {CardGroup} from '../../components/basics/Card';
import {Notice} from '../../components/basics/Notice';
import {Row} from '../../components/basics/Row';
import {Section} from '../../components/layout/Section';
import {yearOf} from '../../domain/calendar/days';
import type {Profile} from '../../domain/household';
import {useWording} from '../../hooks/useStore';
import {RepaymentSheet} from './RepaymentSheet';

export function EarlyRepayment({profile}: {profile: Profile}) {
  const {t, plainDay, year} = useWording();
  const [editing, setEditing] = useState(false);
  const {earlyRepaymentDate: date, under10Years} = profile;
  const outcome = under10Years ? 'repayment.short' : 'repayment.long';
  return (
    <Section title={t('repayment.title')}>
      <CardGroup>
        <Row
          emblem={{icon: 'fast-forward', tone: 'blue'}}
          title={
            date
              ? t('repayment.made', {date: plainDay(date)})
              : t('repayment.record')
          }
          details={[t(date ? outcome : 'repayment.why')]}
          onPress={() => setEditing(true)}
        />
      </CardGroup>
      {date !== null && under10Years && (
        <Notice text={t('repayment.ends', {year: year(yearOf(date))})} />
      )}
      {editing && (
        <RepaymentSheet profile={profile} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
