import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {FloatingButton} from '../../components/basics/Button';
import {ListScreen} from '../../components/layout/Screen';
import {Footnote, SectionHeading} from '../../components/layout/Section';
import {BannerNotice} from '../../components/procedures/BannerNotice';
import {ProcedureCard} from '../../components/procedures/ProcedureCard';
import {useToday, useWording} from '../../hooks/useStore';
import {space} from '../../styles/metrics';
import {NearestCard} from './NearestCard';
import {PathCards} from './PathCards';
import {useHome} from './useHome';

export function HomeScreen() {
  const {t, fullDay} = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const {rows, banner} = useHome();
  return (
    <ListScreen
      tab
      title={t('appName')}
      aside={fullDay(today)}
      summary={<NearestCard />}
      above={banner && <BannerNotice banner={banner} />}
      items={rows}
      keyOf={row => ('heading' in row ? `heading ${row.heading}` : row.id)}
      renderItem={row =>
        'heading' in row ? (
          <View style={styles.heading}>
            <SectionHeading
              title={t(`groups.${row.heading}`)}
              badge={String(row.count)}
              urgent={row.heading === 'overdue'}
            />
          </View>
        ) : (
          <ProcedureCard procedure={row} />
        )
      }
      below={
        <>
          <PathCards />
          <Footnote text={t('disclaimers.footer')} />
        </>
      }
      floating={
        <FloatingButton
          icon="plus"
          label={t('custom.add')}
          onPress={() => navigation.navigate('DeadlineForm', {})}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: space.sm},
});
