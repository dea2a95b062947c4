import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {IconButton} from '../../components/basics/Button';
import {AfterFirstFrame} from '../../components/layout/AfterFirstFrame';
import {Screen} from '../../components/layout/Screen';
import {Footnote} from '../../components/layout/Section';
import {categoryShifts} from '../../domain/calendar/shifting';
import {needsDate} from '../../domain/procedures/procedure';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectProcedure} from '../../store/selectors';
import {DeadlineSummary} from './DeadlineSummary';
import {DetailNotices} from './DetailNotices';
import {EditDateSheet} from './EditDateSheet';
import {FollowUps} from './FollowUps';
import {Papers, SmallPrint} from './GuideSections';
import {NoteSection} from './NoteSection';
import {Overlooked} from './Overlooked';
import {StatusActions} from './StatusActions';
import {WhenAndWhere} from './WhenAndWhere';

export function DetailScreen({route, navigation}: ScreenProps<'Detail'>) {
  const {id} = route.params;
  const wording = useWording();
  const {t, language} = wording;
  const scroll = useRef<ScrollView>(null);
  const procedure = useHomeSelector(state => selectProcedure(state, id));
  const [editingDate, setEditingDate] = useState(route.params.editingDate);

  // An edit on a later screen, such as choosing a programme, can remove the item.
  const gone = useIsFocused() && !procedure;
  useEffect(() => {
    if (gone) {
      navigation.goBack();
    }
  }, [gone, navigation]);

  if (!procedure) {
    return null;
  }
  const {template, taxYear} = procedure.guideline ?? {};
  // A custom date that never shifts needs no override: it is simply changed.
  const editDate = () =>
    template || categoryShifts(procedure.category) || procedure.userOverrideDate
      ? setEditingDate(true)
      : navigation.navigate('DeadlineForm', {id});
  const findDate =
    id === 'subsidy' ? () => navigation.navigate('Subsidies') : editDate;

  return (
    <Screen
      scrollRef={scroll}
      title={
        template && taxYear
          ? `${template.title[language]}\n${wording.taxYear(taxYear)}`
          : procedure.title
      }
      trailing={
        !template && (
          <IconButton
            icon="edit"
            ink="onHeader"
            label={t('custom.edit')}
            onPress={() => navigation.navigate('DeadlineForm', {id})}
          />
        )
      }
      summary={
        <DeadlineSummary
          procedure={procedure}
          onPress={needsDate(procedure) ? findDate : undefined}
        />
      }
      footer={
        // The outcome, and what to do next, stand at the top.
        <StatusActions
          procedure={procedure}
          onChanged={() => scroll.current?.scrollTo({y: 0, animated: false})}
        />
      }>
      <DetailNotices procedure={procedure} />
      <WhenAndWhere procedure={procedure} onEditDate={editDate} />
      <AfterFirstFrame>
        <Papers procedure={procedure} />
        {template && <Overlooked template={template} />}
        <FollowUps procedure={procedure} />
        <NoteSection procedure={procedure} />
        {template && <SmallPrint template={template} />}
        <Footnote text={t('disclaimers.footer')} />
      </AfterFirstFrame>
      {editingDate && (
        <EditDateSheet
          procedure={procedure}
          onClose={() => setEditingDate(false)}
        />
      )}
    </Screen>
  );
}
