import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {bannerFor} from '../../domain/banners';
import {GROUP_NAMES, type GroupName} from '../../domain/procedures/groups';
import type {Procedure} from '../../domain/procedures/procedure';
import {useHomeSelector, useToday} from '../../hooks/useStore';
import {
  selectGroups,
  selectProcedures,
  selectProfile,
  selectPrompts,
  selectUndated,
} from '../../store/selectors';

type Heading = GroupName | 'checkFirst' | 'needsDate';

const section = (heading: Heading, members: Procedure[]) =>
  members.length > 0 ? [{heading, count: members.length}, ...members] : [];

// Undated, it may be only 10 days off, so it stands above everything.
const isUrgent = ({id}: Procedure) => id === 'acquisitionTax';

export function useHome() {
  const {pausesUnusedApps} = useServices().system;
  const today = useToday();
  const profile = useHomeSelector(selectProfile);
  const prompts = useHomeSelector(selectPrompts);
  const procedures = useHomeSelector(selectProcedures);
  const groups = useHomeSelector(selectGroups);
  const undated = useHomeSelector(selectUndated);
  const reminders = useHomeSelector(state => state.session.reminderHealth);

  const rows = useMemo(
    () => [
      ...section('checkFirst', undated.filter(isUrgent)),
      ...GROUP_NAMES.flatMap(name => section(name, groups[name])),
      ...section(
        'needsDate',
        undated.filter(item => !isUrgent(item)),
      ),
    ],
    [groups, undated],
  );
  const phone = {reminders, pausesUnusedApps};
  return {
    rows,
    banner: bannerFor({profile, prompts}, procedures, today, phone),
  };
}
