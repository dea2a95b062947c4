export const en = {
  appName: 'Sumizumi',
  format: {
    fullDay: 'EEE, MMM d, yyyy',
    shortDay: 'EEE, MMM d',
    plainDay: 'MMM d, yyyy',
    plainYear: '{{year}}',
    year: '{{year}} ({{era}})',
    yearRange: '{{from}} – {{to}}',
    taxYear: '{{year}} ({{era}})',
    range: '{{from}} – {{to}}',
    colon: ': ',
    comma: ', ',
    dot: ' · ',
    and: ' and ',
  },
  common: {
    checkAnswers: 'See the marked field. {{problem}}',
    back: 'Back',
    next: 'Next',
    save: 'Save',
    cancel: 'Cancel',
    close: 'Close',
    dismiss: 'Dismiss',
    done: 'Done',
    change: 'Change',
    delete: 'Delete',
    tryAgain: 'Try again',
    yes: 'Yes',
    no: 'No',
    unknown: 'Not sure',
    chooseDate: 'Choose a date',
  },
  tabs: {
    Home: 'Home',
    Timeline: 'Timeline',
    Certificates: 'Certificates',
    Settings: 'Settings',
  },
  count: {
    today: 'Today',
    unit_one: 'day',
    unit_other: 'days',
    unitBesideDate_one: 'day',
    unitBesideDate_other: 'days',
    overdueUnit_one: 'day overdue',
    overdueUnit_other: 'days overdue',
    left_one: '{{count}} day',
    left_other: '{{count}} days',
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    of: '{{done}} of {{total}}',
    steps: '{{done}} of {{total}} steps done',
    closed: '{{done}} of {{total}} done',
  },
  status: {
    open: 'Open',
    submitted: 'Submitted',
    notNeeded: 'Not needed',
    preparing: '{{done}}/{{total}} ready',
  },
  category: {
    address: 'Address notification',
    registration: 'Registration',
    acquisitionTax: 'Acquisition tax',
    loanDeduction: 'Loan deduction',
    yearEnd: 'Year-end adjustment',
    gift: 'Gift tax',
    propertyTax: 'Property tax',
    insurance: 'Insurance',
    subsidy: 'Subsidy',
    custom: 'Custom',
  },
  closure: {
    weekend: 'a weekend',
    yearEnd: 'the New Year closure',
    then: ', then ',
  },
  procedure: {
    shifted: 'shifted',
    unconfirmed: 'unconfirmed',
    noDate: 'No date',
  },
  disclaimers: {
    title: 'Disclaimers',
    unofficial:
      'This is not an official government, tax office or legal affairs bureau service.',
    guidelines:
      'Deadlines are guidelines based on nationwide rules. Guidance from your prefecture, municipality, tax office or employer takes precedence.',
    estimates:
      'Amounts are estimates only. The app does not calculate deductions or taxes.',
    noAdvice: 'It gives no tax advice. Ask a tax office or tax advisor.',
    notCalculator:
      'It tracks deadlines and submissions. It is not a mortgage calculator.',
    nothingPersonal:
      'You enter no address, property name, loan balance, lender name, account number or amount.',
    onDevice: 'All data stays on this device.',
    footer:
      'Not an official service. Deadlines are guidelines: follow what your prefecture, municipality, tax office or employer tells you.',
    askAdvisor:
      'A guideline, not tax advice.\nAsk a tax office or tax advisor about your case.',
  },
  welcome: {
    tagline:
      'Every deadline after buying a home,\nfrom handover through year 13.',
    beforeYouStart: 'Before you start',
    accept: 'I understand and agree',
    finish: 'See my deadlines',
    page: 'Page {{page}} of {{total}}',
  },
  topics: {
    house: {
      title: 'Your home',
      question: 'What kind of home is it?',
      why: 'The procedures depend on it.\nYou enter no address or amount.',
    },
    dates: {
      title: 'Dates and place',
      question: 'When, and where?',
      why: 'Your deadlines count from these days.\nPlanned dates are fine.',
    },
    energy: {
      title: 'Energy category',
      question: 'How is the home rated?',
      why: 'Look for a certificate among the papers from your builder or seller.',
    },
    loan: {
      title: 'Housing loan',
      question: 'Do you have a housing loan?',
      why: 'This decides how you claim the deduction each year.',
    },
    gift: {
      title: 'Gift funds',
      question: 'Did family help with the cost?',
      why: 'The exemption for housing funds needs a declaration, even when the tax is 0 yen.',
    },
  },
  houseType: {
    newCustom: {
      label: 'New custom-built',
      detail: 'Built for you by a builder (注文住宅)',
    },
    newBuilt: {
      label: 'New ready-built',
      detail: 'A house or condominium (建売・分譲)',
    },
    used: {
      label: 'Used home',
      detail: 'A house or condominium (中古住宅)',
    },
  },
  energy: {
    longTermExcellent: {
      label: 'Long-term excellent',
      detail: '長期優良住宅, with a certification notice',
    },
    lowCarbon: {
      label: 'Low-carbon',
      detail: '低炭素住宅, with a certification notice',
    },
    zeh: {
      label: 'ZEH standard',
      detail: 'ZEH水準: insulation 5+, energy 6+',
    },
    energySaving: {
      label: 'Energy-saving standard',
      detail: '省エネ基準: insulation 4+, energy 4+',
    },
    other: {
      label: 'Other, or not sure',
      detail: 'You can change this later',
    },
  },
  loanClaim: {
    employer: {
      label: 'Yes, and I am an employee',
      detail: 'Year-end adjustment from year 2',
    },
    selfFiled: {
      label: 'Yes, and I file my own return',
      detail: 'The self-employed, for example',
    },
    noLoan: {
      label: 'No loan',
      detail: 'A cash purchase',
    },
  },
  region: {
    hokkaidoTohoku: 'Hokkaido and Tohoku',
    kanto: 'Kanto',
    chubu: 'Chubu',
    kinki: 'Kinki',
    chugokuShikoku: 'Chugoku and Shikoku',
    kyushuOkinawa: 'Kyushu and Okinawa',
  },
  profile: {
    edit: 'Edit profile',
    keeps:
      'Deadlines are worked out again. Statuses, notes, ticks and the dates you entered are kept.',
    handoverOn: 'Handover: {{date}}',
    houseType: 'House type',
    fireResistant: 'Is it fire-resistant, with 3 or more storeys?',
    fireResistantHelp:
      'Most condominiums are, and quasi-fire-resistant counts too. Look for 耐火 or 準耐火 on the building permit application (確認申請書).',
    handoverDate: 'Handover date',
    handoverDateHelp:
      'The day you get the keys. See the handover certificate (引渡証明書).',
    occupancyDate: 'Occupancy date',
    occupancyDateHelp: 'The day you actually start living there.',
    prefecture: 'Prefecture',
    choosePrefecture: 'Choose where the home is',
    search: 'Search prefectures',
    searchExample: 'Search: Aichi, あいち, 愛知',
    noMatch: 'No prefecture matches. Try fewer letters.',
    noFigure:
      'The app has no confirmed acquisition tax deadline for {{prefecture}}. It can be as little as 10 days after handover. Enter it now, or later from Home.',
    acquisitionTaxDate: 'Acquisition tax deadline',
    energyCategory: 'Energy category',
    completion: 'When was the building completed?',
    completionHelp:
      'Property tax counts from completion. See the date of construction (新築) on the registry certificate (登記事項証明書).',
    atHandover: 'On the handover day',
    earlier: 'Earlier',
    completionDate: 'Completion date',
    loanClaim: 'Housing loan',
    family: 'Family with children, or young couple?',
    familyHelp:
      'Yes if, on December 31, {{year}}, you have a dependant under 19, or are married and one of you is under 40.',
    lenderReporting: 'Does your lender use the reporting system?',
    lenderReportingHelp:
      'With 調書方式, the lender reports your balance to the tax office. You will have given it a form called 住宅ローン控除の適用申請書.',
    dealerRenovated: 'Was it renovated and resold by a dealer?',
    dealerRenovatedHelp:
      'For 買取再販, the seller gives you a certificate of the works (増改築等工事証明書).',
    earlyPermit:
      'Was the permit issued by {{permitBy}}, or the home built by {{builtBy}}?',
    earlyPermitHelp:
      'See the building permit (確認済証) or the registry certificate (登記事項証明書).',
    giftReceived: 'Housing funds from a parent or grandparent?',
    giftYear: 'Year of the gift',
    giftYearHelp:
      'The year the money reached you. See your passbook or the gift agreement (贈与契約書).',
    taxDateTitle: 'Does the acquisition tax date still hold?',
    taxDateText:
      'You entered {{date}}. That deadline depends on the handover date and the prefecture, and you have changed one of them.',
    taxDateKeep: 'Keep it',
    taxDateClear: 'Clear my date',
  },
  permission: {
    title: 'Let the deadlines come to you',
    why: 'Some are months or years away. Allow notifications, and you get at most one a day, only when something is coming up.',
    first: 'Your first reminder',
    allow: 'Allow reminders',
    later: 'Not now',
  },
  home: {
    nextIn: 'Next deadline in',
    next: 'Next deadline',
    whatNow: 'See what to do now',
    caughtUp: 'All caught up',
    stillUndated_one: '{{count}} item still needs a date.',
    stillUndated_other: '{{count}} items still need a date.',
    nothingLeft: 'Later years are on the Timeline.',
    paths: 'Step by step',
  },
  groups: {
    checkFirst: 'Check this first',
    overdue: 'Overdue',
    thisMonth: 'This month',
    within3Months: 'Within 3 months',
    thisFiscalYear: 'This fiscal year',
    needsDate: 'Needs a date',
  },
  banners: {
    blocked: {
      title: 'Reminders are blocked',
      text: 'This phone will not show them until you allow notifications.',
      action: 'Open settings',
    },
    failed: {
      title: 'Some reminders were not set',
      text: 'The phone did not accept them all. If this keeps happening, add your deadlines to your calendar from Settings.',
      action: 'Try again',
    },
    catchUp: {
      title: 'Already done some of these?',
      text: 'Close the ones you finished before you had the app.',
      action: 'Choose what is done',
    },
    appPausing: {
      title: 'Keep reminders awake',
      text: 'Android silences an app left unopened for a few months. In App info, turn off “Pause app activity if unused”.',
      action: 'Open App info',
    },
    backup: {
      title: 'Keep a copy of your record',
      text: 'A new phone starts empty. A backup file brings everything across.',
      action: 'Save a backup file',
    },
  },
  catchUp: {
    intro:
      'Tick what you have already done. It is marked submitted, with no date, and you can reopen it from the Timeline.',
    confirm_zero: 'Mark submitted',
    confirm_one: 'Mark {{count}} submitted',
    confirm_other: 'Mark {{count}} submitted',
  },
  detail: {
    doneOn: 'Done on {{date}}',
    doneDate: 'Date done',
    markDone: 'Mark done',
    onOpening: 'Opening day',
    refundExpired:
      "The time to claim the first year's refund ended on {{date}}. Each later year has its own five years, so ask your tax office about those.",
    deadline: 'Deadline',
    window: 'Filing window:\n{{from}} – {{to}}',
    shifted: 'Shifted from {{date}}: {{reasons}}',
    overridden: 'You set this date. The guideline is {{date}}.',
    submittedOn: 'Submitted on {{date}}',
    passed: 'The date has passed',
    whenAndWhere: 'When and where',
    prefectureDays: '{{prefecture}} allows {{days}} days from acquisition.',
    prefectureDaysSecondHand:
      '{{prefecture}} allows {{days}} days from acquisition, according to an unofficial source. Check with the office.',
    refundLimit:
      'A return that only claims a refund can be filed from January of the year after you move in, until {{date}}.',
    reminders: 'Reminders: {{offsets}}',
    bring: 'What to bring',
    overlooked: 'Easily overlooked points',
    morePoints: 'Show {{others}} more',
    followUps: 'Add a related deadline',
    ifLate: 'If you miss the date',
    basis: 'Legal basis and sources',
    markSubmitted: 'Mark submitted',
    submissionDate: 'Date submitted',
    reopen: 'Reopen',
    added: 'Added: {{date}}',
    aimFor: 'Aim for {{date}}',
    goSoon: 'Go as soon as the office opens',
    remindersPast: 'Its reminder days have passed, so no more will come.',
    nextRenewal:
      'Enter the new expiry date to be reminded of the next renewal.',
    enterRenewal: 'Enter the next expiry date',
    nextYearEnd:
      'The next year-end adjustment has no date yet, so it gets no reminder.',
    firstYearEnd:
      'From now on your employer handles the deduction each autumn. Enter its deadline to be reminded.',
  },
  editDate: {
    title: 'Edit deadline',
    help: 'If you were given another date, enter it here. A date that you enter is never shifted.',
    afterHandover: 'Count from handover',
    acquisitionTax: '{{count}} days',
    insurance_one: '{{count}} year',
    insurance_other: '{{count}} years',
    afterGuideline:
      'This is later than the guideline, {{date}}. Make sure the office has agreed to it.',
    otherYear: 'This item is for {{year}}, but the date is in another year.',
    expired:
      'This date has passed. If you have renewed, enter the date on your current policy.',
    closedDay:
      'Offices are usually closed on this day. It stays as you entered it, so plan to go earlier.',
    laterYears: 'Use this day in later years too',
    laterYearsHelp: 'A year with no date gets no reminder.',
    reset: 'Reset to guideline',
    clear: 'Clear date',
  },
  custom: {
    add: 'Add deadline',
    edit: 'Edit custom deadline',
    title: 'Title',
    titleExample: 'For example: City solar grant',
    date: 'Date',
    kind: 'Kind',
    farOff:
      'This date is too far off for the lists on Home. Find it on the Timeline.',
    overridden: 'You set this date in place of {{date}}, so it is not shifted.',
    kindHelp:
      'Tax, address and registration deadlines move to the next business day when offices are closed.',
    shiftsTo: 'Offices are closed that day, so the deadline becomes {{date}}.',
    reminders: 'Reminders',
    offset_zero: 'On the day',
    offset_one: '{{count}} day before',
    offset_other: '{{count}} days before',
    noReminders: 'You will get no reminder for this deadline.',
    note: 'Note',
    noteExample: 'For example: what the counter told you',
    privacy:
      'Do not enter an address, an amount or your registration code (登記識別情報).',
    ifLate:
      'Contact whoever set the deadline, and ask whether it can still be done.',
    delete: 'Delete deadline',
    deleteTitle: 'Delete this deadline?',
    deleteText: 'Its note and reminders go with it. This cannot be undone.',
  },
  leave: {
    title: 'Leave without saving?',
    text: 'What you entered here has not been saved.',
    discard: 'Discard changes',
  },
  costly: {
    lateMoveIn:
      'The loan deduction normally needs you to move in within {{months}} months of handover, by {{date}}. Ask your tax office about your case.',
    giftLateHandover:
      'The gift exemption is at risk: the home must be handed over by {{date}}. Ask your tax office as soon as you can.',
    giftRidgeRaising:
      'For the gift exemption, the roof frame must be up (ridge-raising, 棟上げ) by {{date}}. Check the schedule with your builder, and ask your tax office if it is tight.',
    giftLateMoveIn:
      'The gift exemption is at risk: you must be living there by {{date}}, or file an amended return. Ask your tax office.',
    giftBeforeLoanReturn_one:
      'The gift declaration comes a year before your first loan return. File it with the tax office by {{date}}.',
    giftBeforeLoanReturn_other:
      'The gift declaration comes {{count}} years before your first loan return. File it with the tax office by {{date}}.',
    giftAfterHandover:
      'The gift comes after the year of handover ({{date}}). Money that arrives after the price is paid, or repays the loan, does not normally qualify. Ask your tax office.',
    giftUnconfirmed:
      'The exemption is unconfirmed for this year: the app knows the law only for gifts made by {{date}}. The dates follow the usual pattern. Ask your tax office.',
  },
  timeline: {
    deduction: 'Loan deduction: {{years}} years',
    thisYear: 'now',
    open: '{{count}} open',
    later: 'Later',
    yearOf: 'Year {{number}} of {{total}}',
    after: 'After year {{total}}',
    emptyTitle: 'A quiet year',
    emptyText: 'Nothing is due. You can add a deadline of your own.',
  },
  milestones: {
    firstReturn: {
      label: 'First return',
      text: 'The loan deduction starts with a tax return, for employees too.',
    },
    yearEndStart: {
      label: 'Year-end adjustment starts',
      text: 'From this autumn you claim the deduction through your employer.',
    },
    propertyTaxIncrease: {
      label: 'Property tax rises',
      text: "The new-construction reduction ends. From this year's bill, the building's tax returns to its normal level.",
    },
    deductionEnd: {
      label: 'Deduction ends',
      text: 'This is the last year for which you can claim the loan deduction.',
    },
  },
  deduction: {
    title: 'Deduction info',
    estimate: 'An estimate, not a calculation',
    years: 'Deduction years',
    yearsUnit: 'years',
    limit: 'Loan limit',
    limitUnit: '× 10,000 yen',
    limitMeaning:
      'An estimate, not a calculation. The limit is how much of a loan can count, not what you get back.',
    addOn:
      'Includes {{amount}} × 10,000 yen for families with children and young couples.',
    noAddOn: 'There is no family add-on for this kind of home and year.',
    none: {
      title: 'No deduction is expected',
      text: 'A new home needs a high enough energy category or an early permit, so no yearly claims are listed. If your builder or seller has an energy-saving certificate, update your profile.',
    },
    notCovered: {
      title: '{{year}} is not covered',
      text: 'The app has no figures for this year. Ask your tax office how long your deduction runs.',
    },
    noLoan: {
      title: 'No loan, so no deduction',
      text: 'If you do have a housing loan, edit your profile.',
    },
    basedOn: 'Based on',
    firstYear: 'From {{year}}',
    conditions: 'Main conditions',
  },
  repayment: {
    stops: 'Stops from {{year}}, after your early repayment',
    title: 'Early repayment',
    record: 'Record an early repayment',
    why: 'A much shorter loan can end the deduction',
    made: 'Repaid early on {{date}}',
    short: 'Under 10 years, or paid off',
    long: 'Still 10 years or more, so the deduction goes on',
    ends: 'The loan deduction stops from {{year}}. Earlier years are not normally affected.',
    date: 'Repayment date',
    question:
      'Is the repayment period now under 10 years, or the loan paid off?',
    help: 'Count from the first instalment you ever paid to the new last one, not the time remaining. Your new repayment schedule shows both.',
    remove: 'Remove record',
  },
  gift: {
    title: 'Gift funds',
    open: 'See the gift-funds steps',
    noGift:
      'Your profile has no gift. You can add one in Settings, under Edit profile.',
    receivedIn: 'Gift received in {{year}}',
    next: 'Next: {{step}}',
    needsAttention: 'The exemption is at risk',
    zeroTax: 'The declaration is required even when the tax is 0 yen.',
    zeroTaxWarning:
      'The housing funds exemption applies only if you declare on time, and there is no five-year grace. Check with a tax office or tax advisor before you skip it.',
    notNeededAnyway: 'Mark not needed',
    filedLate: 'Recorded as filed after the deadline',
    filedLateAdvice:
      'As a rule, a late declaration does not get the exemption. Ask your tax office whether gift tax is due.',
    others: 'Other gift deadlines',
    filed: 'Your declaration is filed. Keep a copy with your papers.',
    step: {
      acquire: 'Use the gift and acquire the home',
      moveIn: 'Move in',
      papers: 'Gather the papers',
      declare: 'File the gift declaration',
      amend: 'File an amended return',
    },
    state: {
      done: 'Done',
      onCourse: 'On course',
      atRisk: 'At risk',
    },
    by: 'By {{date}}',
    ridgeBy: 'Spend it all and reach ridge-raising (棟上げ) by {{date}}',
    handover: {
      past: 'Handover: {{date}}',
      planned: 'Handover planned for {{date}}',
    },
    moveIn: {
      past: 'Occupancy: {{date}}',
      planned: 'Move planned for {{date}}',
    },
    papersHint:
      'Start with your family register or other proof of kinship. It takes time.',
    papersReady: '{{done}} of {{total}} ready',
    amendHint: 'Only if you have not moved in by the limit',
    opensIn_one: 'Opens in {{count}} day',
    opensIn_other: 'Opens in {{count}} days',
    closesIn_zero: 'Closes today',
    closesIn_one: 'Open now: {{count}} day left',
    closesIn_other: 'Open now: {{count}} days left',
    movedIn: 'Have you moved in?',
    changeDate: 'Change the date',
    conditions: 'Conditions to check',
  },
  subsidies: {
    budgetPast: 'Applications may have closed early if the budget ran out.',
    undated_one: '{{count}} step has no date yet, so it gets no reminder.',
    undated_other: '{{count}} steps have no date yet, so they get no reminder.',
    title: 'Subsidies',
    open: 'See all subsidies',
    choose: 'Choose your programmes',
    noneChosen: 'No subsidies',
    why: 'A missed report can cancel a grant, even one already paid. Your builder or seller knows which ones you have.',
    add: 'Add a programme',
    next: 'Next: {{title}}, {{date}}',
    closedStay:
      'Closed programmes are listed too, as their reports can still be due.',
    addThis: 'Add this programme',
    closes: 'Applications close by {{date}}',
    closed: 'Applications closed {{date}}',
    another: 'Another programme',
    anotherDetail: 'From your city or prefecture, for example',
    anotherHint:
      'Ask your municipality: when do applications close, is a report due afterwards, and can the budget run out early? Add a deadline for each date.',
    own: 'Your own subsidy deadlines',
    none: 'I have none',
    noneDetail: 'Home stops asking. You can still add one later.',
    steps: 'What is left to do',
    budget: 'Applications can close early once the budget is used up.',
    decisionStored: 'Grant decision stored',
    restriction: 'Before you sell, let or move out',
    remove: 'Remove this programme',
    removeTitle: 'Remove {{name}}?',
    removeText:
      'Its deadlines and reminders go. What you recorded comes back if you add it again.',
    removeConfirm: 'Remove',
    footer:
      'Dates can change. Your grant decision and guidance from the programme office take precedence.',
  },
  offer: {
    markDone: 'This is already done',
    building: 'Type of building',
    detached: 'Detached',
    lowRise: 'Up to 10 floors',
    highRise: '11 floors or more',
    deadline: "The programme's deadline",
    countedHelp: 'The deadline is counted from this day.',
    unconfirmed: 'Unconfirmed',
    unconfirmedHelp:
      'This date is unconfirmed. Check it with your builder or seller.',
    checked: 'I have checked this date',
    accept: 'Use this date',
    other: 'Enter another date',
    alreadyDone: 'Already done?',
    notYet: 'Not yet',
    yesDone: 'Yes, done',
  },
  certificates: {
    purpose: 'Where your papers are',
    progress: '{{done}} of {{total}} stored',
    stored: '{{name}}: stored',
    location: '{{name}}: location',
    locationExample: 'Location, e.g. desk drawer',
    ifLost: 'How to replace if lost',
  },
  settings: {
    reminders: 'Reminders',
    notifications: 'Notifications',
    oneADay: 'At most one a day',
    time: 'Notification time',
    around: 'Around {{time}}',
    aroundInJapan: 'Around {{time}}, Japan time',
    data: 'Your data',
    appearance: 'Appearance',
    theme: 'Theme',
    language: 'Language',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    about: 'About',
  },
  december: {
    title: 'December notices',
    help: 'Sent each December 1, once an early repayment has made the loan shorter than 10 years.',
    loan: 'Loan deduction',
    propertyTax: 'Property tax reduction',
    giftExemption: 'Gift exemption',
  },
  upcoming: {
    title: 'Upcoming reminders',
    next: 'Next: {{date}}',
    scheduled_one: '{{count}} reminder scheduled',
    scheduled_other: '{{count}} reminders scheduled',
    none: 'None scheduled',
    noDates: 'Reminders appear here once an open item has a date ahead.',
    off: 'Notifications are off. Turn them on in Settings.',
  },
  reminder: {
    title: 'Sumizumi reminder',
    lead_one: '{{count}} deadline: ',
    lead_other: '{{count}} deadlines: ',
    daysLeft_zero: ' (today)',
    daysLeft_one: ' ({{count}} day)',
    daysLeft_other: ' ({{count}} days)',
    opens: ' (filing opens today)',
    more: ' and {{count}} more',
    refundLimit: 'Last day for the first-year refund',
    openApp: 'Open Sumizumi to keep your reminders coming.',
    december: {
      loan: 'Your loan deduction ends with your early repayment. Do not claim it for this year.',
      propertyTax:
        'Early repayment does not affect a property tax reduction. Your tax bill shows whether one applies.',
      giftExemption:
        'Early repayment does not affect a gift exemption you have claimed. Money given to repay a loan is not covered by it.',
    },
  },
  widget: {
    heading: 'Next deadline',
    empty: 'No upcoming deadlines',
  },
  exports: {
    csv: {
      title: 'Export as CSV',
      detail: 'For a spreadsheet',
    },
    procedures: {
      title: 'Procedures',
      detail: 'Dates, statuses and notes',
    },
    certificates: {
      title: 'Certificates',
      detail: 'What is stored, and where',
    },
    calendar: {
      title: 'Add to my calendar',
      detail: 'Open deadlines, as an .ics file',
    },
    backup: {
      title: 'Save a backup file',
      detail: 'For your next phone',
    },
  },
  restore: {
    fromFile: 'Restore from a backup',
    title: 'Restore this record?',
    replaces:
      'It replaces everything on this phone: the profile, statuses, notes, deadlines, certificates and settings.',
    starts: 'The app carries on from this record.',
    incoming: 'Saved on {{date}}',
    current: 'On this phone now, to be replaced',
    counts:
      'Procedures recorded: {{procedures}}\nCertificates recorded: {{certificates}}',
    lost: 'These parts could not be read in full, so what is on this phone now fills the gaps: {{parts}}.',
    confirm: 'Restore',
    refused: 'Could not restore',
    unchanged: 'Nothing on this phone was changed.',
    damagedPart:
      'The part that holds your {{part}} is damaged. Try another backup.',
    damagedField: 'Missing or invalid: {{field}}',
    part: {
      profile: 'profile',
      procedures: 'procedures',
      bringItems: 'ticks',
      certificates: 'certificates',
      reminderPrefs: 'December notices',
      programmes: 'subsidies',
    },
    problem: {
      unreadable:
        'It could not be opened. Check that it is on this phone, and try again.',
      tooLarge:
        'The file is larger than {{backupMegabytes}} MB, the limit for a backup.',
      tooMany:
        'The file holds more than {{customDeadlines}} custom deadlines, which is the limit.',
      foreign:
        'This is not a Sumizumi backup. Choose a file whose name starts with sumizumi-backup.',
      truncated:
        'The file is incomplete: it was cut off or edited. Copy the original again.',
      newer:
        'It was saved by a newer version of Sumizumi. Update the app, and try again.',
      damaged: 'The data is damaged. Try another backup.',
    },
  },
  unread: {
    title: 'Your record could not be read',
    text: 'Nothing has been deleted. If you start again, the old data is set aside, and Settings offers to recover it.',
    newer:
      'It was saved by a newer version, so update the app to open it. If you start again instead, the old data is set aside.',
    overwriteTitle: 'Write over the old data?',
    overwriteText:
      'The old data still cannot be read, so it cannot be set aside. If you go on, it is lost. Restarting the phone may make it readable again.',
    overwrite: 'Write over it',
    recover: 'Recover set-aside data',
    setAsideOn: 'Set aside on {{date}}',
  },
  deleteAll: {
    title: 'Delete all data',
    text: 'Your profile, statuses, notes, certificates and reminders are deleted from this phone. This cannot be undone. Backup files that you saved elsewhere are kept.',
    prompt: 'Type DELETE to confirm',
    confirm: 'Delete all',
  },
  rules: {
    title: 'Rules and sources',
    version: 'Rule set {{version}}',
    reviewed: 'Reviewed each {{months}}',
    offline:
      'The rules come with the app and change only when you update it. Nothing is fetched online. No tax advisor or public office has reviewed them.',
    sources: 'Sources',
    general: 'Counting days, and holidays',
    prefectures: 'Acquisition tax days by prefecture',
    prefectureDays: '{{prefecture}}: {{days}} days',
  },
  errors: {
    choiceRequired: 'Choose one.',
    prefectureRequired: 'Choose a prefecture.',
    dateRequired: 'Choose a date.',
    dateOutOfRange: 'Choose a date between the years 2000 and 2099.',
    occupancyTooEarly: 'Occupancy can be at most 1 year before handover.',
    occupancyTooLate: 'Occupancy can be at most 1 year from today.',
    completionAfterHandover: 'Completion cannot be after handover.',
    giftYearRequired: 'Choose the year of the gift.',
    giftYearOutOfRange: 'Choose a year from 2020 to next year.',
    repaymentBeforeHandover: 'A repayment cannot be before handover.',
    submittedInFuture: 'The date cannot be in the future.',
    titleRequired: 'Enter a title.',
    titleTooLong: 'Keep the title to {{title}} characters.',
    noteTooLong:
      'Keep the note to {{note}} characters, so that it can be saved.',
    locationTooLong:
      'Keep the location to {{location}} characters, so that it can be saved.',
    tooManyDeadlines:
      'You have {{customDeadlines}} custom deadlines, which is the limit. Delete one to add another.',
    notSavedYet: 'This is not saved yet.',
    saveFailed:
      'Could not save, so nothing was changed. Check that the phone has free space, and try again.',
    deleteFailed: 'Could not delete your data. Try again.',
    exportFailed:
      'Could not share the file. Check that the phone has free space, and try again.',
    openFailed: 'This phone could not open it.',
  },
};
