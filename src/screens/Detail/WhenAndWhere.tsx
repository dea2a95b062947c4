import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Bullet} from '../../components/basics/Bullet';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {RowContent} from '../../components/basics/Row';
import {Text} from '../../components/basics/Text';
import {Section} from '../../components/layout/Section';
import {CATEGORY_EMBLEMS} from '../../components/procedures/emblems';
import {prefectureOf} from '../../domain/home';
import {
  isOverdue,
  isPending,
  needsDate,
  type Procedure,
} from '../../domain/procedures/procedure';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';
import {space} from '../../styles/metrics';

function DateFacts({procedure}: {procedure: Procedure}) {
  const {t, language, plainDay, comma} = useWording();
  const profile = useHomeSelector(selectProfile);
  const prefecture = prefectureOf(profile.prefectureCode);
  const {guideline, templateKey, reminderOffsets} = procedure;
  const offsets = [
    ...(guideline?.opensOn ? [t('detail.onOpening')] : []),
    ...[...reminderOffsets]
      .sort((a, b) => b - a)
      .map(count => t('custom.offset', {count})),
  ]
    .join(comma)
    .toLowerCase();
  const overdue = isOverdue(procedure, useToday());
  return (
    <>
      {templateKey === 'acquisitionTax' && prefecture?.source && (
        <Bullet
          icon="info"
          ink="muted"
          text={t(
            prefecture.source.official
              ? 'detail.prefectureDays'
              : 'detail.prefectureDaysSecondHand',
            {prefecture: prefecture.name[language], days: prefecture.days},
          )}
        />
      )}
      {guideline?.refundLimit !== undefined && (
        <Bullet
          icon="info"
          ink="muted"
          text={t('detail.refundLimit', {
            date: plainDay(guideline.refundLimit),
          })}
        />
      )}
      {isPending(procedure) && !overdue && profile.notificationsOn && (
        <Bullet
          icon={offsets ? 'bell' : 'bell-off'}
          ink="muted"
          text={
            offsets ? t('detail.reminders', {offsets}) : t('custom.noReminders')
          }
        />
      )}
    </>
  );
}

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
  const choosesProgramme = templateKey === 'subsidy';
  const wantsDate = needsDate(procedure) && !choosesProgramme;
  const openPath = (screen: 'Gift' | 'Subsidies') =>
    navigation.navigate(screen, undefined, {pop: true});

  return (
    <Section title={t('detail.whenAndWhere')}>
      <Card>
        <RowContent
          emblem={CATEGORY_EMBLEMS[category]}
          title={template?.office[language] ?? procedure.title}
          details={
            template
              ? [counterName(template.office), template.form]
              : [t(`category.${category}`)]
          }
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
