/** A calendar day in Japan, as `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;

export const HOUSE_TYPES = ['newCustom', 'newBuilt', 'used'] as const;
export type HouseType = (typeof HOUSE_TYPES)[number];

export const ENERGY_CATEGORIES = [
  'longTermExcellent',
  'lowCarbon',
  'zeh',
  'energySaving',
  'other',
] as const;
export type EnergyCategory = (typeof ENERGY_CATEGORIES)[number];

export const LOAN_CLAIMS = ['employer', 'selfFiled', 'noLoan'] as const;
export type LoanClaim = (typeof LOAN_CLAIMS)[number];

export const CATEGORIES = [
  'address',
  'registration',
  'acquisitionTax',
  'loanDeduction',
  'yearEnd',
  'gift',
  'propertyTax',
  'insurance',
  'subsidy',
  'custom',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CERTIFICATE_TYPES = [
  'registrationNotice',
  'contract',
  'energyCertificate',
  'balanceCertificate',
  'deductionCertificate',
  'insurancePolicy',
  'subsidyDecision',
] as const;
export type CertificateType = (typeof CERTIFICATE_TYPES)[number];

export const BUILDING_TYPES = ['detached', 'lowRise', 'highRise'] as const;
/** `lowRise` is a block of up to 10 floors; `highRise` has 11 or more. */
export type BuildingType = (typeof BUILDING_TYPES)[number];

export const REGIONS = [
  'hokkaidoTohoku',
  'kanto',
  'chubu',
  'kinki',
  'chugokuShikoku',
  'kyushuOkinawa',
] as const;
export type Region = (typeof REGIONS)[number];

/** Yes-or-no facts about a household that rule texts can depend on. */
export const FLAGS = [
  'lenderReports',
  'lenderUnknown',
  'dealerRenovated',
  'earlyPermit',
  'familyAddOn',
  'gift',
  'handoverAfterGiftDeadline',
  'moveInAfterGiftDeadline',
  'subsidy',
  'subsidyForHouse',
] as const;
export type Flag = (typeof FLAGS)[number];

export type Fact = Flag | HouseType | EnergyCategory | LoanClaim;
