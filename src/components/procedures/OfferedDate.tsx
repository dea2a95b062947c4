import {useState} from 'react';
import {themedStyles} from '../../contexts/ThemeContext';
import type {DateOffer} from '../../data/types';
import {
  BUILDING_TYPES,
  type BuildingType,
  type Day,
} from '../../data/vocabulary';
import type {Entry} from '../../domain/household';
import {offeredDate} from '../../domain/subsidies';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectFacts, selectProfile} from '../../store/selectors';
import {radius, space} from '../../styles/metrics';
import {Button} from '../basics/Button';
import {ButtonRow} from '../basics/ButtonRow';
import {Chip} from '../basics/Chip';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {PillChoice} from '../inputs/Choices';
import {DateField} from '../inputs/DateField';

interface Props {
  offer: DateOffer;
  onAccept(change: Partial<Entry>): void;
}

/** Works out a programme's date for one step, and offers it. */
export function OfferedDate({offer, onAccept}: Props) {
  const styles = useStyles();
  const {t, language, fullDay} = useWording();
  const today = useToday();
  const facts = useHomeSelector(selectFacts);
  const {fireResistant} = useHomeSelector(selectProfile);
  // A detached house has the earliest date, so it is the safe one to start on.
  // A fire-resistant building is more often a condominium, so its owner is asked.
  const [building, setBuilding] = useState<BuildingType | null>(
    fireResistant ? null : 'detached',
  );
  const [countFrom, setCountFrom] = useState<Day | null>(null);
  const date = offeredDate(offer, {building, countFrom}, facts);
  const accepted = {userOverrideDate: date, unconfirmed: !offer.confirmed};

  // Giving the day to count from is answer enough, unless the result is past.
  function count(from: Day) {
    setCountFrom(from);
    const counted = offeredDate(offer, {building, countFrom: from}, facts);
    if (counted && counted >= today) {
      onAccept({...accepted, userOverrideDate: counted});
    }
  }

  return (
    <Stack gap="md">
      {offer.kind === 'byBuilding' && (
        <PillChoice
          label={t('offer.building')}
          options={BUILDING_TYPES.map(value => ({
            value,
            label: t(`offer.${value}`),
          }))}
          value={building}
          onChange={setBuilding}
        />
      )}
      {offer.kind === 'counted' && (
        <DateField
          label={offer.from[language]}
          help={date ? undefined : t('offer.countedHelp')}
          value={countFrom}
          onChange={count}
        />
      )}
      {date !== null && (
        <Stack gap="sm" style={styles.offer}>
          <Text size="small" ink="muted">
            {t('offer.deadline')}
          </Text>
          <Inline gap="sm" wrap>
            <Text size="heading" bold>
              {fullDay(date)}
            </Text>
            {!offer.confirmed && (
              <Chip tone="amber" label={t('offer.unconfirmed')} />
            )}
          </Inline>
          {!offer.confirmed && (
            <Text size="small" ink="muted">
              {t('offer.unconfirmedHelp')}
            </Text>
          )}
          {date < today ? (
            <>
              <Text>{t('offer.alreadyDone')}</Text>
              <ButtonRow>
                <Button
                  variant="secondary"
                  label={t('offer.notYet')}
                  onPress={() => onAccept(accepted)}
                />
                <Button
                  label={t('offer.yesDone')}
                  onPress={() => onAccept({...accepted, status: 'submitted'})}
                />
              </ButtonRow>
            </>
          ) : (
            <Button
              label={t('offer.accept')}
              onPress={() => onAccept(accepted)}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  offer: {
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.background,
  },
}));
