import {StyleSheet} from 'react-native';
import {useWording} from '../../hooks/useStore';
import {radius, space} from '../../styles/metrics';
import {IconButton} from './Button';
import {useTints} from './colorStyles';
import {Icon, type Emblem} from './Icon';
import {Inline, Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Partial<Emblem> {
  title?: string;
  text: string;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
}

export function Notice({
  tone = 'amber',
  icon = 'alert-triangle',
  title,
  text,
  action,
  onDismiss,
}: Props) {
  const {t} = useWording();
  const tints = useTints();
  return (
    <Inline style={[styles.notice, tints[tone]]}>
      <Icon name={icon} ink={tone} size={18} leadsText />
      <Stack fill>
        {title ? (
          <Text ink={tone} bold>
            {title}
          </Text>
        ) : null}
        <Text size="small" ink={tone}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text size="small" ink={tone} bold style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
      {onDismiss && (
        <IconButton
          icon="x"
          ink={tone}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  action: {marginBottom: -space.sm},
  actionLabel: {textDecorationLine: 'underline'},
  dismiss: {margin: -space.md + 1},
});
