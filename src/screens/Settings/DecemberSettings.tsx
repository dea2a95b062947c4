import {CardGroup} from '../../components/basics/Card';
import {Text} from '../../components/basics/Text';
import {SwitchRow} from '../../components/inputs/Toggles';
import {Section} from '../../components/layout/Section';
import {CATEGORY_EMBLEMS} from '../../components/procedures/emblems';
import {DEDUCTION_TYPES} from '../../domain/household';
import {useHomeSelector, useSave, useWording} from '../../hooks/useStore';
import {edits} from '../../store/edits';
import {selectHousehold} from '../../store/selectors';

const EMBLEMS = {
  loan: CATEGORY_EMBLEMS.loanDeduction,
  propertyTax: CATEGORY_EMBLEMS.propertyTax,
  giftExemption: CATEGORY_EMBLEMS.gift,
};

export function DecemberSettings() {
  const {t} = useWording();
  const save = useSave();
  const prefs = useHomeSelector(state => selectHousehold(state).reminderPrefs);
  return (
    <Section title={t('december.title')}>
      <Text size="small" ink="muted">
        {t('december.help')}
      </Text>
      <CardGroup>
        {DEDUCTION_TYPES.map(type => (
          <SwitchRow
            key={type}
            emblem={EMBLEMS[type]}
            title={t(`december.${type}`)}
            value={prefs[type]}
            onChange={on => save(edits.changeReminderPrefs({[type]: on}))}
          />
        ))}
      </CardGroup>
    </Section>
  );
}
