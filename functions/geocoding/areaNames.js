/**
 * The names that people use for an area. An area is the part of an official address before its
 * street, such as "경기도 용인시 처인구 포곡읍".
 */

/** Each province's official name, with its short and former names. */
const PROVINCE_ALIASES = {
  서울특별시: ['서울', '서울시'],
  부산광역시: ['부산', '부산시'],
  대구광역시: ['대구', '대구시'],
  인천광역시: ['인천', '인천시'],
  대전광역시: ['대전', '대전시'],
  울산광역시: ['울산', '울산시'],
  세종특별자치시: ['세종', '세종시'],
  전남광주통합특별시: ['전남광주', '전남광주시', '전남광주특별시', '광주특별시', '전남'],
  경기도: ['경기'],
  강원특별자치도: ['강원', '강원도'],
  충청북도: ['충북'],
  충청남도: ['충남'],
  전북특별자치도: ['전북', '전라북도'],
  경상북도: ['경북'],
  경상남도: ['경남'],
  제주특별자치도: ['제주', '제주도'],
};

/** Former and informal names that apply to only a part of a province. */
const DISTRICT_ALIASES = [
  { areaPattern: /^전남광주통합특별시 \S+구$/, names: ['광주광역시', '광주시', '광주'] },
  { areaPattern: /^전남광주통합특별시 \S+[시군]( |$)/, names: ['전라남도'] },
  { areaPattern: /^대구광역시 군위군/, names: ['경상북도', '경북'] },
  { areaPattern: /^인천광역시 미추홀구/, names: ['남구'] },
  { areaPattern: /^인천광역시 (제물포구|영종구)/, names: ['중구'] },
  { areaPattern: /^인천광역시 제물포구/, names: ['동구'] },
  { areaPattern: /^인천광역시 (서해구|검단구)/, names: ['서구'] },
  { areaPattern: /^부산광역시 부산진구/, names: ['진구'] },
  { areaPattern: /^경기도 고양시 일산동구/, names: ['일산', '동구'] },
  { areaPattern: /^경기도 고양시 일산서구/, names: ['일산', '서구'] },
];

const PROVINCES = Object.keys(PROVINCE_ALIASES);
const PROVINCE_NAMES = new Set(Object.entries(PROVINCE_ALIASES).flat(2));

/** 마포구 is also written 마포, but 중구 is never 중. 성수 and 판교 rarely mean the 면 of that name. */
const OPTIONAL_SUFFIX = /(?<=..)[시군구읍]$/;
/** A 면 that grows becomes an 읍 of the same name. */
const PROMOTED_TOWN_SUFFIX = /읍$/;
const CITY_SUFFIX = /[시군]$/;

function getAliases(name) {
  return (
    PROVINCE_ALIASES[name] ?? [
      name.replace(OPTIONAL_SUFFIX, ''),
      name.replace(PROMOTED_TOWN_SUFFIX, '면'),
    ]
  );
}

/** Returns the Set of every name that an address in `area` may contain. */
function getAreaNames(area) {
  const officialNames = area.split(' ');
  const districtAliases = DISTRICT_ALIASES.filter(({ areaPattern }) => areaPattern.test(area));
  return new Set([
    ...officialNames,
    ...officialNames.flatMap(getAliases),
    ...districtAliases.flatMap(({ names }) => names),
  ]);
}

/** Returns the 시 or 군 that contains `area`; for a 구 of a metropolitan city, that city. */
function getCity(area) {
  const [province, district = ''] = area.split(' ');
  return CITY_SUFFIX.test(district) ? `${province} ${district}` : province;
}

module.exports = { PROVINCES, PROVINCE_NAMES, getAreaNames, getCity };
