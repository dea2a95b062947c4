import type {Emblem} from '../../components/basics/Icon';
import type {Milestone} from '../../domain/timeline';

export const MILESTONE_EMBLEMS: Record<Milestone, Emblem> = {
  firstReturn: {icon: 'file-text', tone: 'indigo'},
  yearEndStart: {icon: 'briefcase', tone: 'blue'},
  propertyTaxIncrease: {icon: 'trending-up', tone: 'amber'},
  deductionEnd: {icon: 'flag', tone: 'teal'},
};
