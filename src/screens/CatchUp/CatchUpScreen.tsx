import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {CardGroup} from '../../components/basics/Card';
import {Text} from '../../components/basics/Text';
import {CheckRow} from '../../components/inputs/Toggles';
import {ListScreen} from '../../components/layout/Screen';
import {dateLine} from '../../components/procedures/dateLine';
import {withMember} from '../../domain/lists';
import {openButPast} from '../../domain/procedures/groups';
import {
  useHomeSelector,
  useSave,
  useToday,
  useWording,
} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {edits} from '../../store/edits';
import {selectProcedures} from '../../store/selectors';

export function CatchUpScreen({navigation}: ScreenProps<'CatchUp'>) {
  const wording = useWording();
  const {t} = wording;
  const today = useToday();
  const save = useSave();
  const past = openButPast(useHomeSelector(selectProcedures), today);
  const [chosen, setChosen] = useState<string[]>([]);

  async function close() {
    const done = {status: 'submitted', submittedAt: null} as const;
    const changes = Object.fromEntries(chosen.map(id => [id, done]));
    if (await save(edits.changeEntries(changes))) {
      navigation.popTo('Tabs');
    }
  }

  return (
    <ListScreen
      title={t('banners.catchUp.action')}
      above={<Text ink="muted">{t('catchUp.intro')}</Text>}
      items={past}
      keyOf={({id}) => id}
      renderItem={procedure => (
        <CardGroup>
          <CheckRow
            title={procedure.title}
            details={[dateLine(procedure, today, wording)]}
            value={chosen.includes(procedure.id)}
            onChange={on => setChosen(withMember(chosen, procedure.id, on))}
          />
        </CardGroup>
      )}
      footer={
        <Button
          icon="check"
          label={t('catchUp.confirm', {count: chosen.length})}
          disabled={chosen.length === 0}
          onPress={close}
        />
      }
    />
  );
}
