import type {en} from './en';

// Hermes has no plural rules, so i18next would look for `_one` in Japanese too.
// A key with no suffix serves every count.
type Unsuffixed<Key> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? Stem
  : Key;

type Texts<English> = {
  [Key in keyof English as Unsuffixed<Key>]: English[Key] extends string
    ? string
    : Texts<English[Key]>;
};

export const ja: Texts<typeof en> = {
  appName: 'すみずみ',
  format: {
    fullDay: 'yyyy年M月d日(E)',
    shortDay: 'M月d日(E)',
    plainDay: 'yyyy年M月d日',
    plainYear: '{{year}}年',
    year: '{{year}}年（{{era}}）',
    yearRange: '{{from}}年〜{{to}}年',
    taxYear: '{{year}}年分（{{era}}分）',
    range: '{{from}}〜{{to}}',
    colon: '：',
    comma: '、',
    dot: '・',
    and: 'と',
  },
  common: {
    checkAnswers: '入力内容をご確認ください。{{problem}}',
    back: '戻る',
    next: '次へ',
    save: '保存',
    cancel: 'キャンセル',
    close: '閉じる',
    dismiss: 'お知らせを閉じる',
    done: '決定',
    change: '変更',
    delete: '削除する',
    tryAgain: 'もう一度試す',
    yes: 'はい',
    no: 'いいえ',
    unknown: 'わからない',
    chooseDate: '日付を選ぶ',
  },
  tabs: {
    Home: 'ホーム',
    Timeline: '年表',
    Certificates: '書類',
    Settings: '設定',
  },
  count: {
    today: '今日',
    unit: '日',
    unitBesideDate: '日後',
    overdueUnit: '日超過',
    left: 'あと{{count}}日',
    overdue: '{{count}}日超過',
    of: '{{done}}/{{total}}',
    steps: '{{total}}項目中{{done}}項目が完了',
    closed: '{{total}}件中{{done}}件が完了',
  },
  status: {
    open: '未完了',
    submitted: '提出済み',
    notNeeded: '不要',
    preparing: '準備 {{done}}/{{total}}',
  },
  category: {
    address: '住所の届出',
    registration: '登記',
    acquisitionTax: '不動産取得税',
    loanDeduction: '住宅ローン控除',
    yearEnd: '年末調整',
    gift: '贈与税',
    propertyTax: '固定資産税',
    insurance: '保険',
    subsidy: '補助金',
    custom: 'その他',
  },
  closure: {
    weekend: '土日',
    yearEnd: '年末年始',
    then: 'と',
  },
  procedure: {
    shifted: '繰り下げ',
    unconfirmed: '未確認',
    noDate: '日付なし',
  },
  disclaimers: {
    title: 'ご利用上の注意',
    unofficial: '国や自治体、税務署、法務局の公式サービスではありません。',
    guidelines:
      '期限は全国共通のルールに基づく目安です。都道府県、市区町村、税務署、勤務先の案内を優先してください。',
    estimates: '金額は目安です。控除額や税額の計算はしません。',
    noAdvice:
      '税務相談には応じられません。税務署または税理士にご相談ください。',
    notCalculator:
      '期限と提出状況を管理するアプリです。住宅ローンの試算はしません。',
    nothingPersonal:
      '住所、物件名、ローン残高、金融機関名、口座番号、金額は入力しません。',
    onDevice: 'データはすべてこの端末の中だけに保存されます。',
    footer:
      '公式のサービスではありません。期限は目安です。都道府県、市区町村、税務署、勤務先の案内を優先してください。',
    askAdvisor:
      '目安であり、税務上の助言ではありません。\n詳しくは税務署か税理士にご相談ください。',
  },
  welcome: {
    tagline: '家を買ったあとの手続きを、\n引渡しから13年間お知らせします。',
    beforeYouStart: 'はじめにご確認ください',
    accept: '同意してはじめる',
    finish: '期限を見る',
    page: '全{{total}}ページ中{{page}}ページ目',
  },
  topics: {
    house: {
      title: '住宅の種類',
      question: 'どんなお住まいですか',
      why: '種類によって手続きが変わります。\n住所や金額は入力しません。',
    },
    dates: {
      title: '日付と場所',
      question: '日付と場所を教えてください',
      why: 'この日付から期限を数えます。\n予定日でもかまいません。',
    },
    energy: {
      title: '住宅の性能',
      question: '住宅の性能はどれですか',
      why: '建築会社や売主から受け取った\n認定通知書や証明書で確認できます。',
    },
    loan: {
      title: '住宅ローン',
      question: '住宅ローンはありますか',
      why: '毎年の控除の手続きが決まります。',
    },
    gift: {
      title: '住宅資金の贈与',
      question: '資金の援助はありましたか',
      why: '非課税の特例を受けるには、\n税額が0円でも申告が必要です。',
    },
  },
  houseType: {
    newCustom: {
      label: '新築の注文住宅',
      detail: '建築会社に頼んで建てた',
    },
    newBuilt: {
      label: '新築の建売・分譲',
      detail: '新築マンションを含みます',
    },
    used: {
      label: '中古住宅',
      detail: '戸建て・マンション',
    },
  },
  energy: {
    longTermExcellent: {
      label: '長期優良住宅',
      detail: '長期優良住宅の認定通知書がある',
    },
    lowCarbon: {
      label: '低炭素住宅',
      detail: '低炭素建築物の認定通知書がある',
    },
    zeh: {
      label: 'ZEH水準省エネ住宅',
      detail: '断熱等級5以上・一次エネ等級6以上',
    },
    energySaving: {
      label: '省エネ基準適合住宅',
      detail: '断熱等級4以上・一次エネ等級4以上',
    },
    other: {
      label: 'その他・わからない',
      detail: 'あとから変更できます',
    },
  },
  loanClaim: {
    employer: {
      label: 'ある（会社員など）',
      detail: '2年目からは年末調整',
    },
    selfFiled: {
      label: 'ある（自営業など）',
      detail: '毎年自分で確定申告',
    },
    noLoan: {
      label: 'ない',
      detail: '現金で購入した',
    },
  },
  region: {
    hokkaidoTohoku: '北海道・東北',
    kanto: '関東',
    chubu: '中部',
    kinki: '近畿',
    chugokuShikoku: '中国・四国',
    kyushuOkinawa: '九州・沖縄',
  },
  profile: {
    edit: '住まいの情報を変更',
    keeps:
      '保存すると期限を数え直します。提出状況、メモ、チェック、入力した日付はそのまま残ります。',
    handoverOn: '引渡日 {{date}}',
    houseType: '住宅の種類',
    fireResistant: '3階建て以上の耐火・準耐火建築物ですか',
    fireResistantHelp:
      '多くのマンションが当てはまります。建築確認申請書の第四面で確認できます。',
    handoverDate: '引渡日',
    handoverDateHelp: '鍵を受け取る日です。引渡証明書で確認できます。',
    occupancyDate: '入居日',
    occupancyDateHelp: '実際に住み始める日です。',
    prefecture: '都道府県',
    choosePrefecture: '住宅のある都道府県を選ぶ',
    search: '都道府県を検索',
    searchExample: '検索（愛知、あいち、aichi）',
    noMatch: '見つかりません。文字を減らしてお試しください。',
    noFigure:
      '{{prefecture}}の不動産取得税の申告期限は、このアプリでは確認できていません。引渡しから10日以内の地域もあります。あとでホームから入力することもできます。',
    acquisitionTaxDate: '不動産取得税の申告期限',
    energyCategory: '住宅の性能',
    completion: '建物が完成したのはいつですか',
    completionHelp:
      '固定資産税は完成した日から数えます。登記事項証明書の新築年月日で確認できます。',
    atHandover: '引渡日と同じ',
    earlier: '引渡日より前',
    completionDate: '完成日',
    loanClaim: '住宅ローン',
    family: '子育て世帯・若者夫婦世帯ですか',
    familyHelp:
      '{{year}}年12月31日の時点で、19歳未満の扶養親族がいるか、夫婦のどちらかが40歳未満の世帯です。',
    lenderReporting: '借入先は「調書方式」ですか',
    lenderReportingHelp:
      '金融機関が年末残高を税務署に直接知らせる方式です。「住宅ローン控除の適用申請書」を借入先に出していれば当てはまります。',
    dealerRenovated: '買取再販住宅ですか',
    dealerRenovatedHelp:
      '宅建業者が一定のリフォームをして販売した住宅です。売主から受け取る増改築等工事証明書で確認できます。',
    earlyPermit:
      '{{permitBy}}までに建築確認を受けたか、{{builtBy}}までに建築されましたか',
    earlyPermitHelp: '確認済証または登記事項証明書で確認できます。',
    giftReceived: '父母や祖父母から住宅資金の贈与を受けましたか',
    giftYear: '贈与を受けた年',
    giftYearHelp: 'お金を受け取った年です。通帳や贈与契約書で確認できます。',
    taxDateTitle: '不動産取得税の期限はそのままでよいですか',
    taxDateText:
      '期限を{{date}}と入力しています。引渡日や都道府県が変わると、この期限も変わることがあります。',
    taxDateKeep: 'そのままにする',
    taxDateClear: '入力した日付を消す',
  },
  permission: {
    title: '期限の前にお知らせします',
    why: '何か月も、何年も先の手続きがあります。通知を許可すると、期限が近づいたときだけ、1日1回までお知らせします。',
    first: '最初のお知らせ',
    allow: '通知を許可する',
    later: 'あとで',
  },
  home: {
    nextIn: '次の期限まで',
    next: '次の期限',
    whatNow: '対処方法を見る',
    caughtUp: '残っている期限はありません',
    stillUndated: '日付が未入力の手続きが{{count}}件あります。',
    nothingLeft: '来年以降の予定は年表で確認できます。',
    paths: '進み具合',
  },
  groups: {
    checkFirst: 'まず確認',
    overdue: '期限超過',
    thisMonth: '今月',
    within3Months: '3か月以内',
    thisFiscalYear: '今年度',
    needsDate: '日付が未入力',
  },
  banners: {
    blocked: {
      title: '通知が届かない設定です',
      text: '端末の設定で通知を許可すると、期限の前にお知らせできます。',
      action: '設定を開く',
    },
    failed: {
      title: '予約できなかった通知があります',
      text: '何度も続くときは、設定からカレンダーに期限を登録してください。',
      action: 'もう一度試す',
    },
    catchUp: {
      title: '済んだ手続きはありますか',
      text: 'アプリを使う前に済ませた手続きを、まとめて記録できます。',
      action: '済んだ手続きを選ぶ',
    },
    appPausing: {
      title: '通知が止まらないようにしましょう',
      text: 'Androidは、数か月開かないアプリの通知を止めます。アプリ情報で「使用していないアプリを一時停止する」をオフにしてください。',
      action: 'アプリ情報を開く',
    },
    backup: {
      title: '記録の控えを残す',
      text: 'バックアップがあれば、機種変更をしても記録を引き継げます。',
      action: 'バックアップを保存',
    },
  },
  catchUp: {
    intro:
      '済んでいる手続きを選んでください。提出日なしで提出済みになります。年表からいつでも元に戻せます。',
    confirm_zero: '提出済みにする',
    confirm: '{{count}}件を提出済みにする',
  },
  detail: {
    doneOn: '{{date}}に完了',
    doneDate: '完了日',
    markDone: '完了にする',
    onOpening: '受付開始日',
    refundExpired:
      '1年目の還付申告ができる期間は、{{date}}で終わりました。2年目以降の分は年ごとに5年間申告できますので、税務署にご相談ください。',
    deadline: '期限',
    window: '申告期間\n{{from}}〜{{to}}',
    shifted: '{{reasons}}のため、{{date}}から繰り下げ',
    overridden: 'ご自身で入力した日付です。目安は{{date}}です。',
    submittedOn: '{{date}}に提出済み',
    passed: '期限を過ぎています',
    whenAndWhere: 'いつ・どこで',
    prefectureDays: '{{prefecture}}の申告期限は、取得から{{days}}日以内です。',
    prefectureDaysSecondHand:
      '{{prefecture}}の申告期限は、民間の資料によると取得から{{days}}日以内です。窓口でもご確認ください。',
    refundLimit:
      '還付を受けるだけの申告は、入居の翌年1月から{{date}}まで提出できます。',
    reminders: '通知：{{offsets}}',
    bring: '持ち物',
    overlooked: '見落としやすい点',
    morePoints: 'ほか{{others}}件を表示',
    followUps: '関連する期限を追加',
    ifLate: '期限を過ぎてしまったら',
    basis: '根拠・出典',
    markSubmitted: '提出済みにする',
    submissionDate: '提出日',
    reopen: '未完了に戻す',
    added: '追加済み：{{date}}',
    aimFor: '{{date}}までが安心です',
    goSoon: 'できるだけ早く届け出ましょう',
    remindersPast: '通知の予定日を過ぎたため、この先の通知はありません。',
    nextRenewal: '新しい満期日を入力すると、次回の更新もお知らせします。',
    enterRenewal: '次の満期日を入力',
    nextYearEnd: '次の年末調整は日付が未入力のため、通知が届きません。',
    firstYearEnd:
      '次からは毎年秋に、勤務先の年末調整で控除を受けられます。提出期限を入力すると、通知でお知らせします。',
  },
  editDate: {
    title: '期限を設定',
    help: '別の期限を案内された場合に入力してください。入力した日付は、休日でも繰り下げません。',
    afterHandover: '引渡日から数える',
    acquisitionTax: '{{count}}日後',
    insurance: '{{count}}年後',
    afterGuideline:
      '目安の{{date}}より遅い日付です。窓口の案内と合っているかご確認ください。',
    otherYear: '{{year}}年分の手続きですが、別の年の日付になっています。',
    expired:
      'すでに過ぎた日付です。更新済みの場合は、今の保険証券の満期日を入力してください。',
    closedDay:
      '窓口が休みの可能性がある日です。繰り下げはしませんので、早めに手続きしてください。',
    laterYears: '翌年以降も同じ月日にする',
    laterYearsHelp: '日付のない年は通知が届きません。',
    reset: '目安に戻す',
    clear: '日付を消す',
  },
  custom: {
    add: '期限を追加',
    edit: '追加した期限の編集',
    title: '件名',
    titleExample: '例：市の太陽光補助金',
    date: '日付',
    kind: '種類',
    farOff: 'まだ先の日付のため、ホームの一覧ではなく年表に表示されます。',
    overridden: '{{date}}に代えて入力した日付です。休日でも繰り下げません。',
    kindHelp:
      '税金、住所の届出、登記の期限は、休日に当たると次の開庁日に繰り下がります。',
    shiftsTo: '休日に当たるため、期限は{{date}}になります。',
    reminders: '通知',
    offset_zero: '当日',
    offset: '{{count}}日前',
    noReminders: 'この期限の通知は届きません。',
    note: 'メモ',
    noteExample: '例：窓口で聞いたこと',
    privacy: '住所、金額、登記識別情報は入力しないでください。',
    ifLate: '今からでも間に合うか、提出先に早めにお問い合わせください。',
    delete: 'この期限を削除',
    deleteTitle: 'この期限を削除しますか',
    deleteText: 'メモと通知もなくなります。元には戻せません。',
  },
  leave: {
    title: '保存せずに戻りますか',
    text: '入力した内容は保存されません。',
    discard: '保存せずに戻る',
  },
  costly: {
    lateMoveIn:
      '住宅ローン控除は、原則として引渡しから{{months}}か月以内（{{date}}まで）の入居が条件です。税務署にご相談ください。',
    giftLateHandover:
      '贈与の非課税の特例を受けられないおそれがあります。{{date}}までの引渡しが条件です。早めに税務署にご相談ください。',
    giftRidgeRaising:
      '贈与の非課税の特例には、{{date}}までの棟上げが必要です。建築会社に工程を確認し、遅れそうなときは税務署にご相談ください。',
    giftLateMoveIn:
      '贈与の非課税の特例を受けられないおそれがあります。{{date}}までに入居しないと修正申告が必要です。税務署にご相談ください。',
    giftBeforeLoanReturn:
      '贈与税の申告は、住宅ローン控除の最初の確定申告より{{count}}年早く必要です。{{date}}までに税務署へ申告してください。',
    giftAfterHandover:
      '贈与の年が引渡し（{{date}}）の年より後です。代金の支払い後に受け取ったお金やローンの返済に充てるお金は、原則として特例の対象外です。税務署にご相談ください。',
    giftUnconfirmed:
      'この年の贈与に非課税の特例を使えるかは未確認です。確認できているのは{{date}}までの贈与です。期限はこれまでの制度に基づく目安です。税務署にご確認ください。',
  },
  timeline: {
    deduction: '住宅ローン控除 {{years}}年間',
    thisYear: '今年',
    open: '{{count}}件',
    later: 'それ以降',
    yearOf: '{{total}}年間の{{number}}年目',
    after: '{{total}}年目より後',
    emptyTitle: 'この年の手続きはありません',
    emptyText: '必要な期限はご自身で追加できます。',
  },
  milestones: {
    firstReturn: {
      label: '最初の確定申告',
      text: '住宅ローン控除の1年目は、会社員の方も確定申告が必要です。',
    },
    yearEndStart: {
      label: '年末調整が始まる',
      text: 'この年の秋から、勤務先の年末調整で控除を受けられます。',
    },
    propertyTaxIncrease: {
      label: '固定資産税の減額終了',
      text: '新築住宅の減額期間が終わり、この年度から建物の税額が本来の額に戻ります。',
    },
    deductionEnd: {
      label: '住宅ローン控除の終了',
      text: '住宅ローン控除を受けられるのは、この年の分までです。',
    },
  },
  deduction: {
    title: '住宅ローン控除',
    estimate: '目安です。控除額の計算ではありません',
    years: '控除期間',
    yearsUnit: '年間',
    limit: '借入限度額',
    limitUnit: '万円',
    limitMeaning:
      '目安であり、控除額の計算ではありません。借入限度額は、控除の対象になる借入額の上限です。',
    addOn: '子育て世帯・若者夫婦世帯の上乗せ{{amount}}万円を含みます。',
    noAddOn: 'この住宅と入居年には、子育て世帯などの上乗せはありません。',
    none: {
      title: '控除の対象外と見込まれます',
      text: '新築住宅には省エネ性能や建築確認の時期の条件があるため、2年目以降の手続きは表示しません。建築会社や売主に確認し、証明書があれば「住宅の性能」を選び直してください。',
    },
    notCovered: {
      title: '{{year}}年の入居には未対応です',
      text: 'この年の控除期間と借入限度額は収録していません。税務署にご確認ください。',
    },
    noLoan: {
      title: 'ローンがないため対象外です',
      text: '住宅ローンがある場合は、住まいの情報を変更してください。',
    },
    basedOn: 'もとにした情報',
    firstYear: '{{year}}分から',
    conditions: '主な条件',
  },
  repayment: {
    stops: '繰上返済により{{year}}年分から対象外',
    title: '繰上返済',
    record: '繰上返済を記録する',
    why: '返済期間が短くなると控除が終わる場合があります',
    made: '{{date}}に繰上返済',
    short: '返済期間が10年未満、または完済',
    long: '返済期間は10年以上のため、控除は続きます',
    ends: '{{year}}分から住宅ローン控除は受けられません。それより前の年の分には、通常は影響しません。',
    date: '繰上返済をした日',
    question: '返済期間が10年未満になりましたか（完済を含む）',
    help: '残りの期間ではなく、最初の返済から、短縮後の最後の返済までを数えます。新しい返済予定表で確認できます。',
    remove: '記録を消す',
  },
  gift: {
    title: '住宅資金の贈与',
    open: '贈与の手続きの流れを見る',
    noGift:
      '贈与は登録されていません。設定の「住まいの情報を変更」から追加できます。',
    receivedIn: '{{year}}に受けた贈与',
    next: '次は「{{step}}」',
    needsAttention: '特例を受けられないおそれがあります',
    zeroTax: '税額が0円でも、贈与税の申告は必要です。',
    zeroTaxWarning:
      '住宅取得等資金の非課税の特例は、期限内に申告しないと受けられません。還付申告のような5年の猶予もありません。不要にする前に、税務署または税理士にご確認ください。',
    notNeededAnyway: 'それでも不要にする',
    filedLate: '提出日が期限を過ぎています',
    filedLateAdvice:
      '期限後の申告では、原則として非課税の特例を受けられません。贈与税がかかるかどうか、税務署にご確認ください。',
    others: '追加した贈与の期限',
    filed:
      'ご自身の申告は済んでいます。控えは住まいの書類と一緒に保管してください。',
    step: {
      acquire: '贈与を住宅の取得に充てる',
      moveIn: '入居する',
      papers: '書類をそろえる',
      declare: '贈与税の申告をする',
      amend: '修正申告をする',
    },
    state: {
      done: '完了',
      onCourse: '間に合う予定',
      atRisk: '要注意',
    },
    by: '{{date}}まで',
    ridgeBy: '{{date}}までに全額を支払いに充て、棟上げを済ませます',
    handover: {
      past: '引渡日 {{date}}',
      planned: '引渡しは{{date}}の予定',
    },
    moveIn: {
      past: '入居日 {{date}}',
      planned: '入居は{{date}}の予定',
    },
    papersHint: '戸籍謄本は、郵送だと日数がかかります。早めに請求しましょう。',
    papersReady: '準備 {{done}}/{{total}}',
    amendHint: '期限までに入居できなかった場合のみ',
    opensIn: '受付開始まであと{{count}}日',
    closesIn_zero: '今日が期限です',
    closesIn: '受付中・あと{{count}}日',
    movedIn: '入居は済みましたか',
    changeDate: '入居日を変更',
    conditions: '確認しておきたい条件',
  },
  subsidies: {
    budgetPast: '予算の上限に達し、受付が早めに終了していることがあります。',
    undated: '日付が未入力の{{count}}項目には、通知が届きません。',
    title: '補助金',
    open: '補助金の一覧を見る',
    choose: '利用する制度を選ぶ',
    noneChosen: '利用する制度はありません',
    why: '報告を忘れると、受け取った補助金でも取り消されることがあります。利用している制度は、建築会社や売主に確認できます。',
    add: '制度を追加',
    next: '次は{{date}}「{{title}}」',
    closedStay:
      '受付が終わった制度も、申請済みなら報告が必要なことがあります。',
    addThis: 'この制度を追加する',
    closes: '申請は{{date}}まで',
    closed: '申請は{{date}}で終了',
    another: 'その他の制度',
    anotherDetail: '市区町村や都道府県の補助金など',
    anotherHint:
      '市区町村に「申請の締切」「完了後の報告の期限」「予算がなくなると終了するか」を確認し、期限ごとに追加してください。',
    own: '追加した補助金の期限',
    none: '利用する制度はない',
    noneDetail: '補助金の手続きを「不要」にします。あとから追加もできます。',
    steps: '引渡し後にすること',
    budget: '予算に達すると、申請の受付は早めに終了します。',
    decisionStored: '交付決定通知書を保管済み',
    restriction: '売却・賃貸・転出の前に',
    remove: 'この制度を外す',
    removeTitle: '「{{name}}」を外しますか',
    removeText:
      'この制度の期限と通知がなくなります。もう一度追加すると、記録は元に戻ります。',
    removeConfirm: '外す',
    footer:
      '期限は変更されることがあります。交付決定通知書や事務局の案内を優先してください。',
  },
  offer: {
    markDone: 'すでに済んでいる',
    building: '建物の種類',
    detached: '戸建て',
    lowRise: '共同住宅（10階以下）',
    highRise: '共同住宅（11階以上）',
    deadline: '制度の期限',
    countedHelp: 'この日から期限を数えます。',
    unconfirmed: '未確認',
    unconfirmedHelp: 'この日付は未確認です。建築会社や売主にご確認ください。',
    checked: '確認済みにする',
    accept: 'この日付にする',
    other: '別の日付を入力',
    alreadyDone: 'もう済んでいますか',
    notYet: 'まだ',
    yesDone: '済んでいる',
  },
  certificates: {
    purpose: 'どこにしまったかを記録します',
    progress: '{{total}}種類中{{done}}種類を保管',
    stored: '{{name}}：保管済み',
    location: '{{name}}：保管場所',
    locationExample: '保管場所（例：書斎の引き出し）',
    ifLost: 'なくしたときは',
  },
  settings: {
    reminders: '通知',
    notifications: '期限の通知',
    oneADay: '1日1回までです',
    time: '通知の時刻',
    around: '{{time}}ごろ',
    aroundInJapan: '日本時間の{{time}}ごろ',
    data: 'データ',
    appearance: '表示',
    theme: 'テーマ',
    language: '言語',
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
    about: 'このアプリについて',
  },
  december: {
    title: '12月のお知らせ',
    help: '繰上返済で返済期間が10年未満になった場合に、毎年12月1日に届きます。',
    loan: '住宅ローン控除',
    propertyTax: '固定資産税の減額',
    giftExemption: '贈与の非課税の特例',
  },
  upcoming: {
    title: '今後の通知',
    next: '次は{{date}}',
    scheduled: '通知の予定は{{count}}回',
    none: '予定はありません',
    noDates: '未完了の手続きに今後の日付を入力すると、ここに表示されます。',
    off: '通知がオフになっています。設定でオンにできます。',
  },
  reminder: {
    title: 'すみずみからのお知らせ',
    lead: '期限{{count}}件：',
    daysLeft_zero: '（今日まで）',
    daysLeft: '（あと{{count}}日）',
    opens: '（今日から受付）',
    more: '、ほか{{count}}件',
    refundLimit: '1年目の還付申告の最終期限',
    openApp: 'この先の通知を受け取るには、アプリを一度開いてください。',
    december: {
      loan: '繰上返済により、住宅ローン控除は終了しています。年末調整や確定申告で、この控除を記入しないようご注意ください。',
      propertyTax:
        '固定資産税の減額は、繰上返済では変わりません。適用状況は納税通知書でご確認ください。',
      giftExemption:
        '適用済みの贈与の非課税の特例は、繰上返済では変わりません。返済のために受けた贈与は特例の対象外です。',
    },
  },
  widget: {
    heading: '次の期限',
    empty: '今後の期限はありません',
  },
  exports: {
    csv: {
      title: 'CSVで書き出す',
      detail: '表計算ソフトで開けます',
    },
    procedures: {
      title: '手続き',
      detail: '期限、提出状況、メモ',
    },
    certificates: {
      title: '書類',
      detail: '保管の状況と場所',
    },
    calendar: {
      title: 'カレンダーに登録',
      detail: '期限を書き出します',
    },
    backup: {
      title: 'バックアップを保存',
      detail: '機種変更や故障に備えます',
    },
  },
  restore: {
    fromFile: 'バックアップから復元',
    title: 'この記録を復元しますか',
    replaces:
      'この端末の住まいの情報、提出状況、メモ、期限、書類の記録、設定がすべて置き換わります。',
    starts: 'この記録の続きから使えます。',
    incoming: '{{date}}に保存した記録',
    current: '今の記録（置き換わります）',
    counts: '手続き{{procedures}}件、書類{{certificates}}件の記録',
    lost: '次の項目には読み取れない部分があり、その部分は今の内容のままになります：{{parts}}',
    confirm: '復元する',
    refused: '復元できませんでした',
    unchanged: 'この端末の記録は変わっていません。',
    damagedPart:
      '「{{part}}」のデータが壊れています。別のバックアップをお試しください。',
    damagedField: '読み取れない項目：{{field}}',
    part: {
      profile: '住まいの情報',
      procedures: '手続き',
      bringItems: '持ち物のチェック',
      certificates: '書類',
      reminderPrefs: '12月のお知らせ',
      programmes: '補助金',
    },
    problem: {
      unreadable:
        'データを開けませんでした。端末に保存されているか確認して、もう一度お試しください。',
      tooLarge:
        'ファイルがバックアップの上限（{{backupMegabytes}}MB）を超えています。',
      tooMany: '追加した期限が上限の{{customDeadlines}}件を超えています。',
      foreign:
        'すみずみのバックアップではありません。名前が「sumizumi-backup」で始まるファイルを選んでください。',
      truncated:
        'ファイルが途中で切れているか、書き換えられています。元のファイルをコピーし直してください。',
      newer:
        '新しいバージョンのアプリで保存されたデータです。アプリを更新してからお試しください。',
      damaged: 'データが壊れています。別のバックアップをお試しください。',
    },
  },
  unread: {
    title: '記録を読み込めませんでした',
    text: '記録は削除されていません。はじめからやり直す場合も元のデータは別に保管され、設定から復旧を試せます。',
    newer:
      '新しいバージョンで保存された記録です。アプリを更新すると開けます。はじめからやり直す場合も、元のデータは別に保管されます。',
    overwriteTitle: '元のデータに上書きしますか',
    overwriteText:
      '元のデータをまだ読み込めないため、別に保管できません。続けると元のデータは失われます。端末を再起動すると読み込める場合があります。',
    overwrite: '上書きする',
    recover: '読み込めなかった記録を復旧',
    setAsideOn: '{{date}}に保管',
  },
  deleteAll: {
    title: 'すべてのデータを削除',
    text: '住まいの情報、提出状況、メモ、書類の記録、通知をこの端末から削除します。元には戻せません。ほかの場所に保存したバックアップは残ります。',
    prompt: '確認のため「削除」と入力してください',
    confirm: 'すべて削除する',
  },
  rules: {
    title: '制度の情報と出典',
    version: '制度データ {{version}}版',
    reviewed: '毎年{{months}}に見直します',
    offline:
      '制度の情報はアプリに内蔵され、アプリの更新で新しくなります。通信はしません。税理士や行政機関の監修は受けていません。',
    sources: '出典',
    general: '期限の数え方と休日',
    prefectures: '都道府県別の不動産取得税の申告期限',
    prefectureDays: '{{prefecture}}：{{days}}日',
  },
  errors: {
    choiceRequired: 'どれか1つを選んでください。',
    prefectureRequired: '都道府県を選んでください。',
    dateRequired: '日付を選んでください。',
    dateOutOfRange: '2000年から2099年までの日付を選んでください。',
    occupancyTooEarly: '入居日は、引渡日の1年前以降の日付にしてください。',
    occupancyTooLate: '入居日は、今日から1年以内の日付にしてください。',
    completionAfterHandover: '完成日は、引渡日以前の日付にしてください。',
    giftYearRequired: '贈与を受けた年を選んでください。',
    giftYearOutOfRange: '2020年から来年までの年を選んでください。',
    repaymentBeforeHandover: '引渡日以降の日付にしてください。',
    submittedInFuture: '今日より後の日付は選べません。',
    titleRequired: '件名を入力してください。',
    titleTooLong: '件名は{{title}}文字以内にしてください。',
    noteTooLong: '保存するには、メモを{{note}}文字以内にしてください。',
    locationTooLong:
      '保存するには、保管場所を{{location}}文字以内にしてください。',
    tooManyDeadlines:
      '追加できる期限は{{customDeadlines}}件までです。不要なものを削除してから追加してください。',
    notSavedYet: 'まだ保存されていません。',
    saveFailed:
      '保存できませんでした。記録は変わっていません。端末の空き容量を確認して、もう一度お試しください。',
    deleteFailed: 'データを削除できませんでした。もう一度お試しください。',
    exportFailed:
      'ファイルを書き出せませんでした。端末の空き容量を確認して、もう一度お試しください。',
    openFailed: 'この端末では開けませんでした。',
  },
};
