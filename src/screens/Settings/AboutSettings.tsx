import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {CardGroup} from '../../components/basics/Card';
import {Row} from '../../components/basics/Row';
import {Section} from '../../components/layout/Section';
import {Sheet} from '../../components/layout/Sheet';
import {Disclaimers} from '../../components/profile/Disclaimers';
import {rules} from '../../data/rules';
import {useWording} from '../../hooks/useStore';

export function AboutSettings() {
  const {t} = useWording();
  const navigation = useNavigation();
  const [reading, setReading] = useState(false);
  return (
    <Section title={t('settings.about')}>
      <CardGroup>
        <Row
          emblem={{icon: 'book', tone: 'grey'}}
          title={t('rules.title')}
          details={[t('rules.version', {version: rules.version})]}
          onPress={() => navigation.navigate('Rules')}
        />
        <Row
          emblem={{icon: 'info', tone: 'grey'}}
          title={t('disclaimers.title')}
          onPress={() => setReading(true)}
        />
      </CardGroup>
      {reading && (
        <Sheet title={t('disclaimers.title')} onClose={() => setReading(false)}>
          <Disclaimers />
        </Sheet>
      )}
    </Section>
  );
}
