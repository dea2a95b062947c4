import {useState} from 'react';
import {CardGroup} from '../../components/basics/Card';
import {Row} from '../../components/basics/Row';
import {Section} from '../../components/layout/Section';
import {Sheet} from '../../components/layout/Sheet';
import {useRestore} from '../../components/restore/useRestore';
import type {Emblem} from '../../components/basics/Icon';
import {dayOfTimestamp} from '../../domain/calendar/days';
import {useAppDispatch, useAppSelector, useWording} from '../../hooks/useStore';
import {shareExport, type ExportKind} from '../../store/transfers';
import {DeleteAllSheet} from './DeleteAllSheet';

function ExportRow({kind, ...emblem}: Emblem & {kind: ExportKind}) {
  const {t} = useWording();
  const dispatch = useAppDispatch();
  return (
    <Row
      emblem={emblem}
      title={t(`exports.${kind}.title`)}
      details={[t(`exports.${kind}.detail`)]}
      onPress={() => dispatch(shareExport(kind))}
    />
  );
}

export function DataSettings() {
  const {t, plainDay} = useWording();
  const restore = useRestore();
  const setAside = useAppSelector(state => state.storage.setAside);
  const [sheet, setSheet] = useState<'csv' | 'delete' | null>(null);
  const close = () => setSheet(null);
  return (
    <Section title={t('settings.data')}>
      <CardGroup>
        {setAside.map(batch => (
          <Row
            key={batch.key}
            emblem={{icon: 'life-buoy', tone: 'amber'}}
            title={t('unread.recover')}
            details={[
              t('unread.setAsideOn', {
                date: plainDay(dayOfTimestamp(batch.savedAt)),
              }),
            ]}
            onPress={() => restore.fromSetAside(batch)}
          />
        ))}
        <Row
          emblem={{icon: 'download', tone: 'green'}}
          title={t('exports.csv.title')}
          details={[t('exports.csv.detail')]}
          onPress={() => setSheet('csv')}
        />
        <ExportRow kind="calendar" icon="calendar" tone="blue" />
        <ExportRow kind="backup" icon="save" tone="teal" />
        <Row
          emblem={{icon: 'upload', tone: 'teal'}}
          title={t('restore.fromFile')}
          onPress={restore.fromFile}
        />
        <Row
          emblem={{icon: 'trash-2', tone: 'red'}}
          title={t('deleteAll.title')}
          onPress={() => setSheet('delete')}
        />
      </CardGroup>
      {sheet === 'csv' && (
        // It stays open: iOS cannot present a share sheet over one that is closing.
        <Sheet title={t('exports.csv.title')} onClose={close}>
          <CardGroup>
            <ExportRow kind="procedures" icon="list" tone="indigo" />
            <ExportRow kind="certificates" icon="folder" tone="amber" />
          </CardGroup>
        </Sheet>
      )}
      {sheet === 'delete' && <DeleteAllSheet onClose={close} />}
      {restore.sheet}
    </Section>
  );
}
