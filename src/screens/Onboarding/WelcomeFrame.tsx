import {useRef, type ReactNode, type Ref} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Page, type PageProps} from '../../components/layout/Page';
import {usePalette} from '../../contexts/ThemeContext';
import {space} from '../../styles/metrics';

interface Props extends PageProps {
  top?: ReactNode;
  centered?: boolean;
  scrollRef?: Ref<ScrollView>;
  onGrow?(): void;
}

export function WelcomeFrame({
  top,
  centered,
  scrollRef,
  onGrow,
  footer,
  children,
}: Props) {
  const {dark} = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  const lastHeight = useRef(Infinity);
  return (
    <Page footer={footer}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View style={{paddingTop}}>{top}</View>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={(_, height) => {
          if (height > lastHeight.current) {
            onGrow?.();
          }
          lastHeight.current = height;
        }}
        contentContainerStyle={[styles.content, centered && styles.centered]}>
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {padding: space.gutter, gap: space.gutter},
  centered: {flexGrow: 1, justifyContent: 'center'},
});
