import type {ComponentType} from 'react';
import type {Language} from '../../i18n/language';

export interface PickerRequest {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by mode. */
  value: string;
  /** Always receives a complete, valid value. */
  onChange(value: string): void;
}

export interface InlinePickerProps extends PickerRequest {
  label: string;
  language: Language;
  dark: boolean;
}

/** iOS draws a picker inside the app's sheet; Android opens its own dialog. */
export type DatePicker =
  | {kind: 'inline'; View: ComponentType<InlinePickerProps>}
  | {kind: 'dialog'; open(request: PickerRequest): void};
