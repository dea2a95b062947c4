import {useState} from 'react';
import {REGIONS} from '../../data/vocabulary';
import {prefectureOf} from '../../domain/home';
import {searchPrefectures} from '../../domain/prefectureSearch';
import {useWording} from '../../hooks/useStore';
import {Text} from '../basics/Text';
import {PillChoice} from '../inputs/Choices';
import type {FieldProps} from '../inputs/Field';
import {PickerField} from '../inputs/PickerField';
import {TextField} from '../inputs/TextField';
import {Sheet} from '../layout/Sheet';

interface Props extends Pick<FieldProps, 'error'> {
  value: string | null;
  onChange(code: string): void;
}

export function PrefectureField({value, onChange, error}: Props) {
  const {t, language} = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('profile.prefecture')}
        icon="map-pin"
        text={prefectureOf(value)?.name[language]}
        placeholder={t('profile.choosePrefecture')}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PrefectureSheet
          {...{value, onChange}}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function PrefectureSheet({
  value,
  onChange,
  onClose,
}: Props & {onClose(): void}) {
  const {t, language} = useWording();
  const [query, setQuery] = useState('');
  const matches = searchPrefectures(query);
  return (
    <Sheet
      title={t('profile.prefecture')}
      onClose={onClose}
      pinned={
        <TextField
          label={t('profile.search')}
          labelHidden
          placeholder={t('profile.searchExample')}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      }>
      {REGIONS.map(region => {
        const options = matches
          .filter(prefecture => prefecture.region === region)
          .map(({code, name}) => ({value: code, label: name[language]}));
        return (
          options.length > 0 && (
            <PillChoice
              key={region}
              label={t(`region.${region}`)}
              columns={3}
              options={options}
              value={value}
              onChange={code => {
                onChange(code);
                onClose();
              }}
            />
          )
        );
      })}
      {matches.length === 0 && <Text ink="muted">{t('profile.noMatch')}</Text>}
    </Sheet>
  );
}
