import {declaresGift} from '../../domain/procedures/guidance';
import {wasFiledLate, type Procedure} from '../../domain/procedures/procedure';
import {useWording} from '../../hooks/useStore';
import {Notice} from '../basics/Notice';

/** Unlike other filings, a late gift declaration does not settle the matter. */
export function LateGiftNotice({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  return (
    declaresGift(procedure) &&
    wasFiledLate(procedure) && (
      <Notice title={t('gift.filedLate')} text={t('gift.filedLateAdvice')} />
    )
  );
}
