import {deductionGapOf} from '../../domain/deduction';
import type {HomeFacts} from '../../domain/household';
import {useWording} from '../../hooks/useStore';
import {Notice} from '../basics/Notice';

export function NoDeductionNotice({home}: {home: HomeFacts}) {
  const {t} = useWording();
  return (
    deductionGapOf(home) === 'none' && (
      <Notice
        title={t('deduction.none.title')}
        text={t('deduction.none.text')}
      />
    )
  );
}
