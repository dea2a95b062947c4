import {useState} from 'react';
import type {HomeRecord} from '../../domain/household';
import {useAppDispatch, useWording} from '../../hooks/useStore';
import {replaceRecord, type ReplaceOptions} from '../../store/saving';
import {ConfirmSheet} from '../layout/ConfirmSheet';

/** Saves a whole record, and asks first if that would lose unreadable data. */
export function useReplaceRecord() {
  const {t} = useWording();
  const dispatch = useAppDispatch();
  const [waiting, setWaiting] = useState<HomeRecord | null>(null);
  return {
    replace: async (record: HomeRecord, options?: ReplaceOptions) => {
      const outcome = await dispatch(replaceRecord(record, options));
      setWaiting(outcome === 'wouldOverwrite' ? record : null);
    },
    overwriteSheet: waiting && (
      <ConfirmSheet
        title={t('unread.overwriteTitle')}
        text={t('unread.overwriteText')}
        confirmLabel={t('unread.overwrite')}
        onConfirm={() => dispatch(replaceRecord(waiting, {overwrite: true}))}
        onClose={() => setWaiting(null)}
      />
    ),
  };
}
