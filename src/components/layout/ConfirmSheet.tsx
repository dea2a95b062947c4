import type {ReactNode} from 'react';
import {useWording} from '../../hooks/useStore';
import {Button} from '../basics/Button';
import {ButtonRow} from '../basics/ButtonRow';
import {Text} from '../basics/Text';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  disabled?: boolean;
  harmless?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before something that is costly or cannot be undone. */
export function ConfirmSheet(props: Props) {
  const {t} = useWording();
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={props.onClose}
          />
          <Button
            variant={props.harmless ? 'primary' : 'danger'}
            label={props.confirmLabel}
            disabled={props.disabled}
            onPress={() => props.onConfirm()}
          />
        </ButtonRow>
      }>
      <Text>{props.text}</Text>
      {props.children}
    </Sheet>
  );
}
