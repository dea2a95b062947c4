import {isOverdue, type Procedure} from '../../domain/procedures/procedure';
import {useToday, useWording} from '../../hooks/useStore';
import {Notice} from '../basics/Notice';

/** What can still be done, once a procedure's date has passed. */
export function OverdueNotice({procedure}: {procedure: Procedure}) {
  const {t, language, plainDay} = useWording();
  const today = useToday();
  const {template, refundLimit} = procedure.guideline ?? {};
  const text =
    refundLimit && refundLimit < today
      ? t('detail.refundExpired', {date: plainDay(refundLimit)})
      : (template?.ifLate[language] ?? t('custom.ifLate'));
  return (
    isOverdue(procedure, today) && (
      <Notice
        tone="red"
        icon="alert-circle"
        title={t('detail.passed')}
        text={text}
      />
    )
  );
}
