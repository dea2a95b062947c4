import type {ReactNode} from 'react';
import {Chip} from '../basics/Chip';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

interface HeadingProps {
  title: string;
  badge?: string;
  urgent?: boolean;
}

export function SectionHeading({title, badge, urgent}: HeadingProps) {
  const heading = (
    <Text
      role="heading"
      aria-level={2}
      size="heading"
      ink={urgent ? 'red' : 'text'}
      bold>
      {title}
    </Text>
  );
  return badge ? (
    <Inline gap="sm" wrap>
      {heading}
      <Chip label={badge} tone={urgent ? 'red' : 'indigo'} />
    </Inline>
  ) : (
    heading
  );
}

export function Section({
  children,
  ...heading
}: HeadingProps & {children: ReactNode}) {
  return (
    <Stack gap="sm">
      <SectionHeading {...heading} />
      {children}
    </Stack>
  );
}

export function Footnote({text}: {text: string}) {
  return (
    <Text size="caption" ink="muted" centered>
      {text}
    </Text>
  );
}
