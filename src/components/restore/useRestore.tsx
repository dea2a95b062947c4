import {useState} from 'react';
import type {Restorable} from '../../domain/storage/backup';
import type {Reading} from '../../domain/storage/readVersioned';
import type {SetAside} from '../../domain/storage/setAside';
import {useAppDispatch} from '../../hooks/useStore';
import {openSetAside, pickBackup} from '../../store/transfers';
import {RefusalSheet, RestoreSheet} from './RestoreSheets';

interface Opened {
  reading: Reading<Restorable> | null;
  batch?: SetAside;
}

/** The one restore path, for backup files and set-aside data. Draw `sheet`. */
export function useRestore() {
  const dispatch = useAppDispatch();
  const [{reading, batch}, setOpened] = useState<Opened>({reading: null});
  const onClose = () => setOpened({reading: null});
  return {
    fromFile: async () => setOpened({reading: await dispatch(pickBackup())}),
    fromSetAside: async (from: SetAside) =>
      setOpened({reading: await dispatch(openSetAside(from)), batch: from}),
    sheet:
      reading &&
      ('problem' in reading ? (
        <RefusalSheet failure={reading} onClose={onClose} />
      ) : (
        <RestoreSheet source={reading.value} batch={batch} onClose={onClose} />
      )),
  };
}
