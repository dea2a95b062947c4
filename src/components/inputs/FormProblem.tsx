import {useFormikContext} from 'formik';
import {LIMITS} from '../../domain/validation/fields';
import {useWording} from '../../hooks/useStore';
import type {ErrorKey} from '../../i18n/wording';
import {Text} from '../basics/Text';

/** Says beside the button why it refused, as the field may be out of sight. */
export function FormProblem() {
  const {t} = useWording();
  const {errors, touched} = useFormikContext<Record<string, string>>();
  const name = Object.keys(errors).find(field => touched[field]);
  return name ? (
    <Text size="small" ink="red" bold>
      {t('common.checkAnswers', {
        problem: t(`errors.${errors[name] as ErrorKey}`, LIMITS),
      })}
    </Text>
  ) : null;
}
