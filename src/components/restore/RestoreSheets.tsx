import {dayOfTimestamp} from '../../domain/calendar/days';
import type {HomeRecord} from '../../domain/household';
import type {Restorable} from '../../domain/storage/backup';
import type {ReadFailure} from '../../domain/storage/readVersioned';
import {RECORD_PARTS} from '../../domain/storage/schema';
import type {SetAside} from '../../domain/storage/setAside';
import {LIMITS} from '../../domain/validation/fields';
import {useAppSelector, useWording} from '../../hooks/useStore';
import {Card} from '../basics/Card';
import {Notice} from '../basics/Notice';
import {RowContent} from '../basics/Row';
import {Text} from '../basics/Text';
import {ConfirmSheet} from '../layout/ConfirmSheet';
import {Sheet} from '../layout/Sheet';
import {describeHome} from '../profile/describeHome';
import {useReplaceRecord} from './useReplaceRecord';

export function RefusalSheet(props: {failure: ReadFailure; onClose(): void}) {
  const {t} = useWording();
  const {problem, field} = props.failure;
  const part = field
    ?.split(/\W/)
    .map(word => RECORD_PARTS.find(name => name === word))
    .find(Boolean);
  return (
    <Sheet title={t('restore.refused')} onClose={props.onClose}>
      <Notice
        tone="red"
        icon="alert-circle"
        text={
          part
            ? t('restore.damagedPart', {part: t(`restore.part.${part}`)})
            : t(`restore.problem.${problem}`, LIMITS)
        }
      />
      <Text>{t('restore.unchanged')}</Text>
      {field ? (
        <Text size="caption" ink="muted">
          {t('restore.damagedField', {field})}
        </Text>
      ) : null}
    </Sheet>
  );
}

function RecordCard({title, record}: {title: string; record: HomeRecord}) {
  const wording = useWording();
  const {headline, below} = describeHome(record.profile, wording);
  const counts = wording.t('restore.counts', {
    procedures: Object.keys(record.procedures).length,
    certificates: Object.keys(record.certificates).length,
  });
  return (
    <Card>
      <RowContent bold title={title} details={[headline, below, counts]} />
    </Card>
  );
}

interface RestoreProps {
  source: Restorable;
  batch?: SetAside;
  onClose(): void;
}

export function RestoreSheet({source, batch, onClose}: RestoreProps) {
  const {t, plainDay, comma} = useWording();
  const current = useAppSelector(state => state.storage.household);
  const {replace, overwriteSheet} = useReplaceRecord();
  const {record, savedAt, lost} = source;
  const date = plainDay(dayOfTimestamp(savedAt));
  // Data that came back only in part stays set aside, for a later release to read.
  const recovered = lost.length === 0 ? batch : undefined;
  return (
    <ConfirmSheet
      title={t('restore.title')}
      text={t(current ? 'restore.replaces' : 'restore.starts')}
      confirmLabel={t('restore.confirm')}
      harmless={!current}
      onConfirm={() => replace(record, {recovered})}
      onClose={onClose}>
      <RecordCard title={t('restore.incoming', {date})} record={record} />
      {current && <RecordCard title={t('restore.current')} record={current} />}
      {lost.length > 0 && (
        <Notice
          text={t('restore.lost', {
            parts: lost.map(part => t(`restore.part.${part}`)).join(comma),
          })}
        />
      )}
      {overwriteSheet}
    </ConfirmSheet>
  );
}
