import type {ComponentType} from 'react';
import type {ProfileAnswers} from '../../domain/profileAnswers';
import type {Emblem} from '../basics/Icon';
import {DateQuestions} from './DateQuestions';
import {EnergyQuestions} from './EnergyQuestions';
import {GiftQuestions} from './GiftQuestions';
import {HouseQuestions} from './HouseQuestions';
import {LoanQuestions} from './LoanQuestions';

export interface Topic {
  name: 'house' | 'dates' | 'energy' | 'loan' | 'gift';
  emblem: Emblem;
  Questions: ComponentType;
  /** The answers that can be missing or wrong. */
  checked: (keyof ProfileAnswers)[];
}

/** A page each on Onboarding, and a section each in Edit profile. */
export const TOPICS: Topic[] = [
  {
    name: 'house',
    emblem: {icon: 'home', tone: 'indigo'},
    Questions: HouseQuestions,
    checked: ['houseType'],
  },
  {
    name: 'dates',
    emblem: {icon: 'calendar', tone: 'blue'},
    Questions: DateQuestions,
    checked: ['handoverDate', 'occupancyDate', 'prefectureCode'],
  },
  {
    name: 'energy',
    emblem: {icon: 'sun', tone: 'green'},
    Questions: EnergyQuestions,
    checked: ['completion', 'completionDate'],
  },
  {
    name: 'loan',
    emblem: {icon: 'file-text', tone: 'indigo'},
    Questions: LoanQuestions,
    checked: [],
  },
  {
    name: 'gift',
    emblem: {icon: 'gift', tone: 'pink'},
    Questions: GiftQuestions,
    checked: ['giftYear'],
  },
];
