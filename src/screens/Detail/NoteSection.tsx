import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {TextField} from '../../components/inputs/TextField';
import {LeaveGuard} from '../../components/layout/LeaveGuard';
import {Section} from '../../components/layout/Section';
import type {Procedure} from '../../domain/procedures/procedure';
import {useAutosave} from '../../hooks/useAutosave';
import {useSaveEntry, useWording} from '../../hooks/useStore';

function NoteField({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  const saveEntry = useSaveEntry(procedure.id);
  const autosave = useAutosave('note', note => saveEntry({note}));
  return (
    <>
      <TextField
        {...autosave}
        multiline
        label={t('custom.note')}
        labelHidden
        placeholder={t('custom.noteExample')}
        help={t('custom.privacy')}
        initialText={procedure.note}
      />
      {autosave.error && <LeaveGuard unsaved />}
    </>
  );
}

export function NoteSection({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  const focused = useIsFocused();
  // The field is uncontrolled, so it restarts when another screen, the custom
  // form, changes the note.
  const [seen, setSeen] = useState({note: procedure.note, restarts: 0});
  if (seen.note !== procedure.note) {
    setSeen({
      note: procedure.note,
      restarts: seen.restarts + (focused ? 0 : 1),
    });
  }
  return (
    <Section title={t('custom.note')}>
      <NoteField key={seen.restarts} procedure={procedure} />
    </Section>
  );
}
