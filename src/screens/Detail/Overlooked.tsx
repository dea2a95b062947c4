import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Bullet} from '../../components/basics/Bullet';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {Section} from '../../components/layout/Section';
import type {Template} from '../../data/types';
import {fitted} from '../../domain/facts';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {selectFacts} from '../../store/selectors';
import {space} from '../../styles/metrics';

// A template lists its costliest points first.
const ALWAYS_SHOWN = 3;

interface Props {
  template: Template;
}

export const Overlooked = memo(function Overlooked({template}: Props) {
  const {t, language} = useWording();
  const [unfolded, setUnfolded] = useState(false);
  const points = fitted(template.overlooked, useHomeSelector(selectFacts));
  const others = points.length - ALWAYS_SHOWN;
  // One point takes little more room than the button that would hide it.
  const folded = others > 1 && !unfolded;
  return (
    points.length > 0 && (
      <Section title={t('detail.overlooked')}>
        <Card style={styles.points}>
          {(folded ? points.slice(0, ALWAYS_SHOWN) : points).map(({text}) => (
            <Bullet
              key={text.en}
              icon="alert-circle"
              iconInk="amber"
              text={text[language]}
            />
          ))}
          {folded && (
            <Button
              variant="link"
              icon="chevron-down"
              label={t('detail.morePoints', {others})}
              onPress={() => setUnfolded(true)}
              style={styles.more}
            />
          )}
        </Card>
      </Section>
    )
  );
});

const styles = StyleSheet.create({
  points: {gap: space.md},
  more: {marginVertical: -space.sm},
});
