import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {Text} from '../../components/basics/Text';
import {useSaveEntry, useWording} from '../../hooks/useStore';

export function MovedInQuestion({procedureId}: {procedureId: string}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const saveEntry = useSaveEntry(procedureId);
  return (
    <>
      <Text bold>{t('gift.movedIn')}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('gift.changeDate')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          label={t('common.yes')}
          onPress={() => saveEntry({status: 'submitted'})}
        />
      </ButtonRow>
    </>
  );
}
