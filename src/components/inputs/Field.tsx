import type {ReactNode} from 'react';
import {themedStyles} from '../../contexts/ThemeContext';
import {useSpokenError} from '../../hooks/useSpokenError';
import type {ErrorKey} from '../../i18n/wording';
import {radius, space} from '../../styles/metrics';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

export interface FieldProps {
  label: string;
  /** For a field whose place already says what it is. */
  labelHidden?: boolean;
  help?: string;
  error?: ErrorKey;
}

function FieldError({error}: {error: ErrorKey}) {
  return (
    <Text role="alert" size="small" ink="red" bold>
      {useSpokenError(error)}
    </Text>
  );
}

export function Field(props: FieldProps & {children: ReactNode}) {
  const {label, labelHidden, help, error, children} = props;
  return (
    <Stack gap="sm">
      {!labelHidden && <Text bold>{label}</Text>}
      {children}
      {error && <FieldError error={error} />}
      {help ? (
        <Text size="small" ink="muted">
          {help}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useInputStyles = themedStyles(palette => ({
  box: {
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: {borderColor: palette.tones.red.ink},
}));
