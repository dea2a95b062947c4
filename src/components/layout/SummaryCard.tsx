import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {Progress} from '../../domain/progress';
import {fixedColors} from '../../styles/colors';
import {NARROW_PHONE, radius, space} from '../../styles/metrics';
import {Icon, type IconName} from '../basics/Icon';
import {ProgressBar} from '../basics/ProgressBar';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface Props {
  overdue?: boolean;
  onPress?(): void;
  children: ReactNode;
}

export function SummaryCard({overdue, onPress, children}: Props) {
  const {Gradient} = useServices();
  const palette = usePalette();
  const colors = overdue ? palette.overdueGradient : palette.gradient;
  const card = (
    <View style={[styles.card, {backgroundColor: colors[0]}]}>
      <Gradient colors={colors} />
      {children}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

export function SummaryDivider() {
  return <View style={styles.divider} />;
}

interface HeadlineProps extends Pick<Props, 'onPress'> {
  above?: string;
  headline: string;
  below?: string;
  icon?: IconName;
  progress?: Progress;
}

/** The usual summary: a headline with a line above or below it. */
export function HeadlineCard(props: HeadlineProps) {
  const {above, headline, below, icon = 'chevron-right', progress} = props;
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  const line = (text?: string) =>
    text ? (
      <Text size="small" ink="onHeader">
        {text}
      </Text>
    ) : null;
  return (
    <SummaryCard onPress={props.onPress}>
      <Inline>
        <Stack fill>
          {line(above)}
          <Text size={narrow ? 'heading' : 'large'} ink="onHeader">
            {headline}
          </Text>
          {line(below)}
        </Stack>
        <Icon name={icon} ink="onHeader" size={24} />
      </Inline>
      {progress && <ProgressBar {...progress} onHeader />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.summary,
    borderWidth: 1,
    borderColor: fixedColors.headerLine,
    overflow: 'hidden',
  },
  divider: {height: 1, backgroundColor: fixedColors.headerLine},
});
