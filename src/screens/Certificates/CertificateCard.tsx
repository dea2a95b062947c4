import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import type {Emblem} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {TextField} from '../../components/inputs/TextField';
import {SwitchRow} from '../../components/inputs/Toggles';
import {SourceList} from '../../components/procedures/SourceList';
import {rules} from '../../data/rules';
import type {CertificateType} from '../../data/vocabulary';
import {useAutosave} from '../../hooks/useAutosave';
import {useCertificate} from '../../hooks/useCertificate';
import {useWording} from '../../hooks/useStore';

const EMBLEMS: Record<CertificateType, Emblem> = {
  registrationNotice: {icon: 'key', tone: 'amber'},
  contract: {icon: 'file-text', tone: 'blue'},
  energyCertificate: {icon: 'sun', tone: 'green'},
  balanceCertificate: {icon: 'bar-chart-2', tone: 'indigo'},
  deductionCertificate: {icon: 'briefcase', tone: 'indigo'},
  insurancePolicy: {icon: 'shield', tone: 'blue'},
  subsidyDecision: {icon: 'award', tone: 'teal'},
};

export function CertificateCard({type}: {type: CertificateType}) {
  const {t, language, counterName} = useWording();
  const {stored, location, change} = useCertificate(type);
  const autosave = useAutosave('location', text => change({location: text}));
  const guide = rules.certificates[type];
  const name = guide.name[language];
  return (
    <CardGroup>
      <SwitchRow
        aria-label={t('certificates.stored', {name})}
        emblem={EMBLEMS[type]}
        title={name}
        details={[counterName(guide.name), guide.summary[language]]}
        value={stored}
        onChange={value => change({stored: value})}
      />
      <TextField
        {...autosave}
        label={t('certificates.location', {name})}
        labelHidden
        placeholder={t('certificates.locationExample')}
        returnKeyType="done"
        initialText={location}
      />
      <Disclosure title={t('certificates.ifLost')} link>
        <Text size="small">{guide.ifLost[language]}</Text>
        <SourceList sources={guide.sources} />
      </Disclosure>
    </CardGroup>
  );
}
