import {lateAdviceOf} from '../../domain/procedures/guidance';
import {isPast, type Procedure} from '../../domain/procedures/procedure';
import {useToday, useWording} from '../../hooks/useStore';
import {Notice} from '../basics/Notice';

/** What can still be done, once a procedure's date has passed. */
export function OverdueNotice({procedure}: {procedure: Procedure}) {
  const {t, language, plainDay} = useWording();
  const today = useToday();
  const refundLimit = procedure.guideline?.refundLimit;
  const text =
    refundLimit && refundLimit < today
      ? t('detail.refundExpired', {date: plainDay(refundLimit)})
      : (lateAdviceOf(procedure)?.[language] ?? t('custom.ifLate'));
  return (
    isPast(procedure, today) && (
      <Notice
        tone="red"
        icon="alert-circle"
        title={t('detail.passed')}
        text={text}
      />
    )
  );
}
