import type {ReactElement, ReactNode, Ref} from 'react';
import {FlatList, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../contexts/ThemeContext';
import {space} from '../../styles/metrics';
import {Page, type PageProps} from './Page';
import {TitleBar, type TitleBarProps} from './TitleBar';

interface FrameProps extends TitleBarProps, Pick<PageProps, 'footer'> {
  /** The header's card, which scrolls away with the content. */
  summary?: ReactNode;
}

function SummaryBand({children}: {children: ReactNode}) {
  const styles = useStyles();
  return children ? (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      {children}
    </View>
  ) : null;
}

function useHomeBarPadding({tab, footer}: FrameProps) {
  const {bottom} = useSafeAreaInsets();
  return {paddingBottom: tab || footer ? 0 : bottom};
}

interface ScreenProps extends FrameProps, PageProps {
  scrollRef?: Ref<ScrollView>;
}

export function Screen({children, scrollRef, ...frame}: ScreenProps) {
  const styles = useStyles();
  return (
    <Page footer={frame.footer}>
      <TitleBar {...frame} />
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useHomeBarPadding(frame)}>
        <SummaryBand>{frame.summary}</SummaryBand>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </Page>
  );
}

interface ListProps<Item> extends FrameProps {
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  above?: ReactNode;
  below?: ReactNode;
  floating?: ReactNode;
}

/** A screen whose list can be long, so that only the rows in view are drawn. */
export function ListScreen<Item>(props: ListProps<Item>) {
  const {items, keyOf, renderItem, above, below, floating, ...frame} = props;
  const styles = useStyles();
  return (
    <Page footer={frame.footer}>
      <TitleBar {...frame} />
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({item}) => (
          <View style={styles.item}>{renderItem(item)}</View>
        )}
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={useHomeBarPadding(frame)}
        ListHeaderComponent={
          <>
            <SummaryBand>{frame.summary}</SummaryBand>
            <View style={above ? styles.above : styles.gap}>{above}</View>
          </>
        }
        ListFooterComponent={
          <View style={[styles.below, !!floating && styles.underFloating]}>
            {below}
          </View>
        }
      />
      {floating ? <View style={styles.floating}>{floating}</View> : null}
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  band: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    backgroundColor: palette.header,
  },
  // Keeps the header whole when iOS pulls the content down.
  overscroll: {
    position: 'absolute',
    top: -600,
    height: 600,
    left: 0,
    right: 0,
    backgroundColor: palette.header,
  },
  body: {padding: space.gutter, gap: space.gutter},
  above: {padding: space.gutter, paddingBottom: space.sm, gap: space.sm},
  gap: {height: space.md},
  item: {paddingHorizontal: space.gutter, paddingVertical: space.xs},
  below: {padding: space.gutter, paddingTop: space.lg, gap: space.gutter},
  underFloating: {paddingBottom: 96},
  floating: {position: 'absolute', right: space.gutter, bottom: space.lg},
}));
