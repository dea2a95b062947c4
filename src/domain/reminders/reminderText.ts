import type {Wording} from '../../i18n/wording';
import type {Mention, ReminderDay} from './reminderDays';

const MOST_NAMED = 5;

// Titles are joined on, not interpolated, so that users' text stays text.
function describe({procedure, about, daysLeft}: Mention, wording: Wording) {
  const {t} = wording;
  if (about === 'opening') {
    return procedure.shortTitle + t('reminder.opens');
  }
  const title =
    about === 'refundLimit' ? t('reminder.refundLimit') : procedure.shortTitle;
  return title + t('reminder.daysLeft', {count: daysLeft});
}

function listDeadlines(mentions: Mention[], wording: Wording) {
  const {t, comma} = wording;
  const unnamed = mentions.length - MOST_NAMED;
  return (
    t('reminder.lead', {count: mentions.length}) +
    mentions
      .slice(0, MOST_NAMED)
      .map(mention => describe(mention, wording))
      .join(comma) +
    (unnamed > 0 ? t('reminder.more', {count: unnamed}) : '')
  );
}

export function reminderText(
  {mentions, decemberNotices}: ReminderDay,
  asksToOpen: boolean,
  wording: Wording,
) {
  const {t} = wording;
  return [
    ...(mentions.length > 0 ? [listDeadlines(mentions, wording)] : []),
    ...decemberNotices.map(type => t(`reminder.december.${type}`)),
    ...(asksToOpen ? [t('reminder.openApp')] : []),
  ].join('\n');
}
