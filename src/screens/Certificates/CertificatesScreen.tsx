import {Stack} from '../../components/basics/Stack';
import {Bullet} from '../../components/basics/Bullet';
import {Screen} from '../../components/layout/Screen';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {CERTIFICATE_TYPES} from '../../data/vocabulary';
import {progressOf} from '../../domain/progress';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {selectCertificates} from '../../store/selectors';
import {CertificateCard} from './CertificateCard';

function StoredSummary() {
  const {t} = useWording();
  const certificates = useHomeSelector(selectCertificates);
  const progress = progressOf(
    CERTIFICATE_TYPES,
    type => certificates[type]?.stored ?? false,
  );
  return (
    <HeadlineCard
      icon="archive"
      above={t('certificates.purpose')}
      headline={t('certificates.progress', {...progress})}
      progress={progress}
    />
  );
}

export function CertificatesScreen() {
  const {t} = useWording();
  return (
    <Screen tab title={t('tabs.Certificates')} summary={<StoredSummary />}>
      <Bullet icon="lock" ink="muted" text={t('custom.privacy')} />
      <Stack gap="sm">
        {CERTIFICATE_TYPES.map(type => (
          <CertificateCard key={type} type={type} />
        ))}
      </Stack>
    </Screen>
  );
}
