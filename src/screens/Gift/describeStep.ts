import type {ChipProps} from '../../components/basics/Chip';
import type {Day} from '../../data/vocabulary';
import {daysBetween} from '../../domain/calendar/days';
import type {GiftPath, GiftStep} from '../../domain/giftPath';
import type {HomeFacts} from '../../domain/household';
import type {Wording} from '../../i18n/wording';

const STATE_TONES = {done: 'green', onCourse: 'blue', atRisk: 'red'} as const;

export function stepLines(
  {name, by, procedure, state}: GiftStep,
  home: HomeFacts,
  today: Day,
  {t, plainDay}: Wording,
) {
  const deadline = t('gift.by', {date: plainDay(by)});
  const event = (kind: 'handover' | 'moveIn', day: Day) =>
    t(`gift.${kind}.${day <= today ? 'past' : 'planned'}`, {
      date: plainDay(day),
    });
  const opensOn = procedure?.guideline?.opensOn;

  switch (name) {
    case 'acquire':
      return [
        procedure ? t('gift.ridgeBy', {date: plainDay(by)}) : deadline,
        event('handover', home.handoverDate),
      ];
    case 'moveIn':
      return [deadline, event('moveIn', home.occupancyDate)];
    case 'papers':
      return state === 'done' ? [] : [t('gift.papersHint')];
    case 'declare':
      return [
        opensOn
          ? t('format.range', {from: plainDay(opensOn), to: plainDay(by)})
          : deadline,
      ];
    case 'amend':
      return [deadline, t('gift.amendHint')];
  }
}

export function stepChip(
  {name, by, procedure, state}: GiftStep,
  {papers}: GiftPath,
  today: Day,
  {t}: Wording,
): ChipProps {
  const opensOn = procedure?.guideline?.opensOn;
  if (procedure?.status === 'notNeeded') {
    return {tone: 'grey', label: t('status.notNeeded')};
  }
  if (state === 'onCourse' && name === 'papers') {
    return {tone: 'amber', label: t('gift.papersReady', {...papers})};
  }
  if (state === 'onCourse' && opensOn) {
    return today < opensOn
      ? {
          tone: 'indigo',
          label: t('gift.opensIn', {count: daysBetween(today, opensOn)}),
        }
      : {
          tone: 'amber',
          label: t('gift.closesIn', {count: daysBetween(today, by)}),
        };
  }
  return {tone: STATE_TONES[state], label: t(`gift.state.${state}`)};
}
