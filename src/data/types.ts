import type {Localized} from '../i18n/language';
import type {
  BuildingType,
  Category,
  CertificateType,
  Day,
  EnergyCategory,
  Fact,
  HouseType,
  Region,
} from './vocabulary';

export interface Source {
  title: Localized;
  url?: string;
}

/** Shown when every `when` fact holds and no `unless` fact does. */
export interface Conditional {
  when?: Fact[];
  unless?: Fact[];
}

export interface Point extends Conditional {
  text: Localized;
}

export interface Paper extends Conditional {
  /** Ticks are stored under this key, so it never changes. */
  key: string;
  /** English screens show the Japanese label too, for use at a counter. */
  label: Localized;
  /** Where to get it, or who needs it. */
  hint?: Localized;
}

/** A related deadline that the owner adds if it applies. */
export interface FollowUp extends Conditional {
  title: Localized;
  /** How to find the date. */
  hint: Localized;
  category: Category;
  /** Prefills the date: the procedure's own, or the property register's limit. */
  due?: 'sameDay' | 'addressRegister';
}

export interface Template {
  category: Category;
  title: Localized;
  /** For reminders and the widget. */
  shortTitle: Localized;
  office: Localized;
  /** The official Japanese name of the form, if there is one. */
  form?: string;
  whenAndWhere: Localized;
  /** Stands in for the date until the owner enters one. */
  datePrompt?: Localized;
  /** Whom to ask for the date, or where it is printed. */
  dateHelp?: Localized;
  bringItems: Paper[];
  overlooked: Point[];
  ifLate: Localized;
  /** What may not shift along with the deadline. */
  ifShifted?: Localized;
  followUps: FollowUp[];
  reminderOffsets: number[];
  sources: Source[];
}

export type TemplateKey =
  | 'address'
  | 'registration'
  | 'acquisitionTax'
  | 'longTermDeclaration'
  | 'firstReturn'
  | 'yearEnd'
  | 'annualReturn'
  | 'giftDeclaration'
  | 'giftRidgeRaising'
  | 'giftMoveIn'
  | 'giftAmendedReturn'
  | 'insurance'
  | 'subsidy';

export interface Prefecture {
  code: string;
  name: Localized;
  /** In hiragana. */
  kana: string;
  region: Region;
  /** Days to declare an acquisition; null where no source gives them. */
  days: number | null;
  source?: {url: string; official: boolean};
}

export interface DeductionRow {
  occupancyYearFrom: number;
  occupancyYearTo: number;
  house: 'new' | 'used' | 'dealerRenovated';
  energyCategories: EnergyCategory[];
  /** 0 where no deduction is expected. */
  years: number;
  loanLimitManYen: number | null;
  /** The limit for families with children and young couples, if higher. */
  familyLimitManYen?: number;
  /** What applies instead to a house permitted or built early enough. */
  transition?: {
    permitBy: Day;
    builtBy: Day;
    years: number;
    loanLimitManYen: number;
  };
}

/** A date that the app offers for a subsidy step. */
export type DateOffer = {confirmed: boolean} & (
  | {kind: 'fixed'; dates: (Conditional & {date: Day})[]}
  | {kind: 'byBuilding'; dates: Record<BuildingType, Day>}
  | {
      kind: 'counted';
      /** Names the day that the owner gives. */
      from: Localized;
      months?: number;
      days?: number;
      latest?: Day;
    }
);

export interface ProgrammeStep {
  /** Part of the procedure's id, so it never changes. */
  key: string;
  /** Names an entry of `RuleSet.stepTemplates`. */
  template: string;
  offer?: DateOffer;
  /** True for a step with no deadline by nature. */
  openEnded?: boolean;
}

export interface Programme {
  id: string;
  name: Localized;
  shortName: Localized;
  summary: Localized;
  houseTypes: HouseType[];
  prefectureCode?: string;
  applicationsClose?: Day;
  /** Whether the money is for buying or improving the house itself. */
  forHouse: boolean;
  /** The disposal restriction, or whatever else can make it repayable. */
  restriction: Localized;
  steps: ProgrammeStep[];
  sources: Source[];
}

export interface CertificateGuide {
  name: Localized;
  summary: Localized;
  ifLost: Localized;
  sources: Source[];
}

/** `MM-DD` */
type MonthDay = string;

/** Every statutory period and day that the generator counts with. */
export interface Periods {
  closure: {startMD: MonthDay; endMD: MonthDay};
  address: {days: number};
  registration: {months: number};
  addressRegister: {months: number; notBefore: Day};
  acquisitionTax: {usualDays: number[]};
  insurance: {termYears: number[]};
  incomeTax: {opens: MonthDay; due: MonthDay; refundYears: number};
  loanDeduction: {moveInMonths: number};
  gift: {
    opens: MonthDay;
    due: MonthDay;
    moveInLimit: MonthDay;
    amendMonths: number;
    lastKnownYear: number;
  };
  propertyTax: {
    declarationDue: MonthDay;
    reducedYears: number;
    longTermExtraYears: number;
    fireResistantExtraYears: number;
  };
}

export interface RuleSet {
  version: string;
  reviewMonths: number[];
  periods: Periods;
  holidays: Record<Day, Localized>;
  prefectures: Prefecture[];
  deduction: {rows: DeductionRow[]; conditions: Point[]; sources: Source[]};
  templates: Record<TemplateKey, Template>;
  giftConditions: {title: Localized; text: Localized}[];
  programmes: Programme[];
  stepTemplates: Record<string, Template>;
  certificates: Record<CertificateType, CertificateGuide>;
  sources: Source[];
}
