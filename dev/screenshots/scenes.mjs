/**
 * Every screen and state, grouped by the account of createSceneServices.js. A scene is a list of
 * steps, each `[method of createSceneDriver.mjs, ...arguments]`. Today is 2027-03-10.
 */

const NOTICE = `[레뷰] [서울 성동] 달빛제과 캠페인에 선정되셨습니다.
제공내역: 빵과 음료 (3만5천원 상당)
리뷰 등록기간: 03.10 ~ 03.24
주소: 서울 성동구 연무장길 9 1층
예약문의: 010-5550-0101`;

const pressLabel = (label) => ['pressLabel', label];
const pressTestId = (testId) => ['pressTestId', testId];
const fillField = (labelKey, text) => ['fillField', labelKey, text];
const runAction = (name, argument) => ['runAction', name, argument];
const runAtLaunch = (name) => ['runAtLaunch', name];

const LIST = pressLabel('tabs.list');
const STATS = pressLabel('tabs.stats');
const SETTINGS = pressLabel('tabs.settings');
const FORM = pressLabel('form.newTitle');
const DETAIL = pressLabel(/글로우 네일|Glow Nail/);
const MAP = pressTestId('store-card');
const EDIT = pressLabel('actions.edit');
const SAVE = pressLabel('actions.save');
const PASTE = pressLabel('paste.title');
const NEXT_MONTH = pressLabel('month.next');
const PAYBACKS = pressLabel(/받을 페이백|Payback to collect/);
const DELETE_ACCOUNT = pressLabel('deleteAccount.action');
const OFFLINE = runAction('goOffline');
const DELETE_ELSEWHERE = runAction('deleteOnOtherDevice');
const STALL_DOWNLOAD = runAtLaunch('stallDownload');
const SCROLL = ['scrollToEnd'];
const CONFIRM_DELETION = ['typeDeletionKeyword'];
const SIGN_IN = [
  fillField('auth.email', 'blogger@example.com'),
  fillField('auth.password', 'wrong-password'),
  pressLabel('auth.signIn.submit'),
];

export const SCENES = {
  signedOut: {
    'sign-in': [],
    'sign-in-invalid': [pressLabel('auth.signIn.submit')],
    'sign-in-busy': [runAction('stallSignIn'), ...SIGN_IN],
    'sign-in-refused': SIGN_IN,
    'sign-in-unreachable': [OFFLINE, runAction('failSignIn'), ...SIGN_IN],
    'sign-in-create-account': [pressLabel('auth.createAccount.link')],
    'sign-in-reset-password': [pressLabel('auth.resetPassword.link')],
    privacy: [pressLabel(/개인정보 처리방침|Privacy policy/)],
  },
  empty: {
    'home-empty': [],
    'home-empty-offline': [OFFLINE],
    'list-empty': [LIST],
    'stats-empty': [STATS],
    'reminder-offer': [runAction('copyText', NOTICE), FORM, PASTE, SAVE],
    crash: [runAtLaunch('failStorage')],
  },
  demo: {
    home: [],
    'home-day': [pressTestId('day-2027-03-15'), SCROLL],
    'home-free-day': [pressTestId('day-2027-03-18')],
    'home-loading': [STALL_DOWNLOAD],
    'home-download-failed': [runAtLaunch('failDownload')],
    list: [LIST],
    'list-overdue': [pressLabel(/^(기한 지남 1|1 overdue)$/)],
    'list-completed': [LIST, pressLabel(/^(완료|Completed) \d+$/)],
    'list-swiped': [LIST, ['swipeRow', 2]],
    'list-no-results': [LIST, fillField('list.search', '마카롱')],

    'list-loading': [STALL_DOWNLOAD, LIST],
    'list-pending': [
      OFFLINE,
      DETAIL,
      pressLabel('step.visitedAt'),
      pressLabel('actions.back'),
      LIST,
    ],
    form: [FORM],
    'form-end': [FORM, SCROLL],
    'form-pasted': [runAction('copyText', NOTICE), FORM, PASTE],
    'form-paste-unrecognized': [runAction('copyText', '내일 보자'), FORM, PASTE],
    'form-duplicate': [
      runAction('copyText', `${NOTICE}\n캠페인 링크: https://example.com/campaign/1001`),
      FORM,
      PASTE,
    ],
    'form-invalid': [
      FORM,
      fillField('field.benefitValue', '많이'),
      fillField('field.phone', '12'),
      SAVE,
    ],
    'form-past-deadline': [pressTestId('day-2027-03-08'), FORM, fillField('field.platform', '')],
    'form-visit-conflict': [FORM, pressLabel('field.visitAt'), pressLabel('actions.done')],
    'form-call-only': [
      FORM,
      fillField('field.phone', '1588-5550'),
      fillField('field.address', ''),
      SCROLL,
    ],
    'form-address-found': [
      runAction('findEveryAddress'),
      DETAIL,
      EDIT,
      pressLabel('location.search'),
    ],
    'form-address-not-found': [DETAIL, EDIT, pressLabel('location.search')],
    'form-offline': [OFFLINE, DETAIL, EDIT],
    'form-delivery': [
      FORM,
      pressLabel('campaignType.delivery'),
      pressLabel('form.addExtras'),
      SCROLL,
    ],
    'form-category': [FORM, pressLabel('field.category')],
    'form-discard': [FORM, fillField('field.title', '달빛제과'), pressLabel('actions.cancel')],
    'form-deleted-elsewhere': [DETAIL, EDIT, DELETE_ELSEWHERE, SAVE],
    detail: [DETAIL],
    'detail-end': [DETAIL, SCROLL],
    'detail-delivery': [pressLabel(/미니 빔프로젝터|Pocket projector/)],
    'detail-approximate': [pressLabel(/연남 파스타|Yeonnam Pasta/), SCROLL],
    'detail-not-found': [LIST, pressLabel(/전주 한옥스테이|Hanok stay/), SCROLL],
    'detail-visit-offer': [LIST, pressLabel(/성수 베이크|Seongsu/), pressLabel('step.reservedAt')],
    'detail-payback-prompt': [
      LIST,
      pressLabel(/성수 베이크|Seongsu/),
      pressLabel('step.paybackAt'),
    ],
    'detail-step-date': [DETAIL, pressLabel(/^(날짜 수정|Change date):/)],
    'detail-offline': [OFFLINE, DETAIL, pressLabel('step.visitedAt')],
    'detail-cannot-text': [runAction('disableSms'), DETAIL, pressLabel('sms.send')],
    'detail-delete': [DETAIL, pressLabel('actions.delete')],
    'detail-deleted-elsewhere': [DETAIL, DELETE_ELSEWHERE],
    map: [DETAIL, MAP],
    'map-move-pin': [DETAIL, MAP, pressTestId('map')],
    'map-offline': [OFFLINE, DETAIL, MAP],
    'map-without-key': [runAtLaunch('removeMapsKey'), DETAIL, MAP],
    stats: [STATS],
    'stats-end': [STATS, SCROLL],
    'stats-loading': [STALL_DOWNLOAD, STATS],
    'stats-category': [STATS, pressLabel(/^(맛집|Food),/)],
    'stats-paybacks': [STATS, PAYBACKS],
    'stats-paybacks-empty': [
      STATS,
      PAYBACKS,
      pressLabel(/^(받았어요|Received): (비타민|Vitamin)/),
      ['waitForTimeout', 500],
      pressLabel(/^(받았어요|Received): (원목|Oak)/),
    ],
    settings: [runAtLaunch('addExactAlarmSetting'), SETTINGS, pressLabel('reminder.daily')],
    'settings-end': [SETTINGS, SCROLL],
    'settings-denied': [runAction('denyNotifications'), SETTINGS, pressLabel('reminder.daily')],
    'settings-pending': [OFFLINE, SETTINGS, pressLabel('reminder.daily')],
    'settings-invalid': [SETTINGS, fillField('template.title', '예약 부탁드립니다. '.repeat(28))],
    'settings-sign-out': [SETTINGS, pressLabel('account.signOut')],
    'settings-delete': [SETTINGS, DELETE_ACCOUNT, CONFIRM_DELETION],
    'settings-delete-offline': [OFFLINE, SETTINGS, DELETE_ACCOUNT],
    'settings-delete-password': [
      runAction('expireSignIn'),
      SETTINGS,
      DELETE_ACCOUNT,
      CONFIRM_DELETION,
      DELETE_ACCOUNT,
    ],
  },
  extreme: {
    'list-empty-filter': [LIST, pressLabel('filter.completed')],
    'limits-home': [],
    'limits-six-weeks': [NEXT_MONTH, NEXT_MONTH],
    'limits-list': [LIST, pressLabel(/^(전체|All) \d+$/)],
    'limits-detail': [pressTestId('visit-row')],
    'limits-form': [pressTestId('visit-row'), EDIT],
    'limits-stats': [STATS],
    'limits-stats-end': [STATS, SCROLL],
    'limits-paybacks': [STATS, PAYBACKS],
  },
};
