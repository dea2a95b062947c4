import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {RowContent} from '../../components/basics/Row';
import {Text} from '../../components/basics/Text';
import {Section} from '../../components/layout/Section';
import {CATEGORY_EMBLEMS} from '../../components/procedures/emblems';
import {officeOf} from '../../domain/procedures/guidance';
import {needsDate, type Procedure} from '../../domain/procedures/procedure';
import {useWording} from '../../hooks/useStore';
import {space} from '../../styles/metrics';
import {DateFacts} from './DateFacts';

export function WhenAndWhere({
  procedure,
  onEditDate,
}: {
  procedure: Procedure;
  onEditDate(): void;
}) {
  const {t, language, counterName} = useWording();
  const navigation = useNavigation();
  const {category, guideline, templateKey} = procedure;
  const template = guideline?.template;
  const office = officeOf(procedure);
  const choosesProgramme = templateKey === 'subsidy';
  const wantsDate = needsDate(procedure) && !choosesProgramme;
  const openPath = (screen: 'Gift' | 'Subsidies') =>
    navigation.navigate(screen, undefined, {pop: true});

  return (
    <Section title={t('detail.whenAndWhere')}>
      <Card>
        <RowContent
          emblem={CATEGORY_EMBLEMS[category]}
          title={office?.[language] ?? procedure.title}
          details={[
            office && counterName(office),
            template ? template.form : t(`category.${category}`),
          ]}
        />
        {template && <Text>{template.whenAndWhere[language]}</Text>}
        <DateFacts procedure={procedure} />
        <View style={!wantsDate && styles.links}>
          {template && category === 'subsidy' && (
            <Button
              variant={choosesProgramme ? 'primary' : 'link'}
              icon="award"
              label={t(
                choosesProgramme ? 'subsidies.choose' : 'subsidies.open',
              )}
              onPress={() => openPath('Subsidies')}
            />
          )}
          {template && category === 'gift' && (
            <Button
              variant="link"
              icon="gift"
              label={t('gift.open')}
              onPress={() => openPath('Gift')}
            />
          )}
          <Button
            variant={wantsDate ? 'primary' : 'link'}
            icon="edit-2"
            label={t('editDate.title')}
            onPress={onEditDate}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  links: {marginBottom: -space.sm},
});
