import {View} from 'react-native';
import {themedStyles} from '../../contexts/ThemeContext';
import {useWording} from '../../hooks/useStore';
import {radius, space} from '../../styles/metrics';

export function PageDots({page, total}: {page: number; total: number}) {
  const styles = useStyles();
  const {t} = useWording();
  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.page', {page: page + 1, total})}
      style={styles.dots}>
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < page && styles.passed,
            index === page && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.gutter,
    paddingBottom: space.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: palette.line,
  },
  passed: {backgroundColor: palette.accent, opacity: 0.45},
  current: {width: 24, backgroundColor: palette.accent},
}));
