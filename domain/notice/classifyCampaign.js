/** Infers the campaign type and the category from vocabulary. Mixed evidence gives no result. */
import { getUniqueValue } from './candidates';
import { getLines } from './sections';

const TYPE_NAMES = { visit: /방문형|포장형/, delivery: /배송형|구매형/ };
const TYPE_HINTS = {
  visit: /방문 ?(?:기간|가능|시간|주소|위치|및|전|후|일)|방문[은하해]|매장|예약|식사권|숙박권/,
  delivery:
    /배송 ?(?:지|주소|예정|기간|일|비)|배송[은되됩해]|발송 ?(?:예정|일)|택배|송장|[제상]품 ?수령/,
};

/** Lookarounds exclude longer words of another category, such as `아이스크림` and `스파게티`. */
const CATEGORY_WORDS = {
  beauty: [
    /뷰티|헤어|미용실|네일|속눈썹|왁싱|피부|에스테틱|마사지|스파(?![게클])|메이크업|염색|두피/,
    /화장품|(?:수분|선|핸드|아이|영양) ?크림|세럼|앰플|토너|에센스|마스크팩|클렌징|샴푸|립스틱|틴트|향수/,
  ],
  food: [
    /맛집|식당|식사|레스토랑|뷔페|포차|주점|이자카야|카페|커피(?! ?머신)|제과|베이커리|디저트|음료/,
    /고기|삼겹|갈비|한우|곱창|족발|치킨|국밥|국수|냉면|초밥|스시|횟집|파스타|피자|버거|브런치|정식/,
    /떡볶이|돈[까가]스|라멘|샤브|스테이크|샐러드|케이크|빵|밀키트|반찬|요리|찌개|와인|맥주/,
  ],
  travel: [
    /여행|호텔|펜션|리조트|풀빌라|글램핑|캠핑장|게스트하우스|스테이(?![크션])|숙박|숙소|투어/,
  ],
  living: [/주방|수세미|세제|청소|수납|침구|이불|베개|수건|가구|디퓨저|텀블러|프라이팬|생활용품/],
  kids: [/키즈|유아|아기|어린이|베이비|육아|기저귀|이유식|장난감/],
  digital: [/이어폰|헤드폰|스피커|키보드|마우스|충전기|배터리|노트북|태블릿|모니터(?!링)|블루투스/],
};

function findTypes(patterns, text) {
  return Object.keys(patterns).filter((type) => patterns[type].test(text));
}

export function inferCampaignType({ lines }, address) {
  const text = lines.join('\n');
  const namedType = getUniqueValue(findTypes(TYPE_NAMES, text));
  return namedType ?? getUniqueValue(findTypes(TYPE_HINTS, text), address ? ['visit'] : []);
}

/** `kids` names the audience, so it takes precedence: `키즈카페` is not food. */
function findCategory(text = '') {
  const categories = Object.keys(CATEGORY_WORDS).filter((category) =>
    CATEGORY_WORDS[category].some((pattern) => pattern.test(text)),
  );
  return categories.includes('kids') ? 'kids' : getUniqueValue(categories);
}

/** Reads only text about the campaign itself, because a page's menu lists every category. */
export function inferCategory({ sections }, { title, notes }) {
  const benefitText = getLines(sections, 'benefit', 'productName').join('\n');
  return findCategory(title) ?? findCategory(benefitText) ?? findCategory(notes);
}
