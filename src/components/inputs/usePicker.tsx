import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useWording} from '../../hooks/useStore';
import type {PickerRequest} from '../../services/datePicker/DatePicker';
import {Button} from '../basics/Button';
import {Sheet} from '../layout/Sheet';

/** Opens the phone's date or time picker. Draw `sheet` beside the control. */
export function usePicker(label: string, request: PickerRequest) {
  const {datePicker} = useServices();
  const {dark} = usePalette();
  const {t, language} = useWording();
  const [draft, setDraft] = useState<string | null>(null);

  if (datePicker.kind === 'dialog') {
    return {open: () => datePicker.open(request), sheet: null};
  }
  return {
    open: () => setDraft(request.value),
    sheet: draft !== null && (
      <Sheet
        title={label}
        onClose={() => setDraft(null)}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => {
              setDraft(null);
              request.onChange(draft);
            }}
          />
        }>
        <datePicker.View
          {...{label, language, dark}}
          mode={request.mode}
          value={draft}
          onChange={setDraft}
        />
      </Sheet>
    ),
  };
}
