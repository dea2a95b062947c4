import type {Category} from '../../data/vocabulary';
import type {Emblem} from '../basics/Icon';

export const CATEGORY_EMBLEMS: Record<Category, Emblem> = {
  address: {icon: 'map-pin', tone: 'blue'},
  registration: {icon: 'book-open', tone: 'teal'},
  acquisitionTax: {icon: 'percent', tone: 'amber'},
  loanDeduction: {icon: 'file-text', tone: 'indigo'},
  yearEnd: {icon: 'briefcase', tone: 'indigo'},
  gift: {icon: 'gift', tone: 'pink'},
  propertyTax: {icon: 'home', tone: 'green'},
  insurance: {icon: 'shield', tone: 'blue'},
  subsidy: {icon: 'award', tone: 'teal'},
  custom: {icon: 'flag', tone: 'grey'},
};
