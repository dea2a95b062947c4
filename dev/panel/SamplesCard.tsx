import {SAMPLE_CHOICES, writeAddress, type SampleChoice} from '../address';
import {Card} from './Card';

const LABELS: Record<SampleChoice, string> = {
  'custom-built': 'Custom-built',
  condominium: 'Condominium',
  'used-self-employed': 'Used, self-employed',
  cash: 'Cash',
  'late-install': 'Late install',
  'fresh-install': 'Fresh install',
};

function restartWith(sample: SampleChoice) {
  writeAddress('sample', sample);
  location.reload();
}

export function SamplesCard() {
  return (
    <Card title="Sample households">
      <p>Each replaces what this browser has stored.</p>
      <div className="samples">
        {SAMPLE_CHOICES.map(sample => (
          <button key={sample} onClick={() => restartWith(sample)}>
            {LABELS[sample]}
          </button>
        ))}
      </div>
    </Card>
  );
}
