/** Writes campaigns as a CSV file that Korean Excel opens correctly. */
import { formatISO9075 } from 'date-fns/formatISO9075';
import { unparse } from 'papaparse';
import { sortByDeadline } from './campaignList';
import { getStatus } from './status';

/** Without this mark, Korean Excel decodes the file as CP949. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern does not match a cell of several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Each column is a key under `csv` in the locales. */
const COLUMNS = [
  'title',
  'status',
  'campaignType',
  'category',
  'platform',
  'deadline',
  'visitAt',
  'benefitValue',
  'paybackAmount',
  'spentAmount',
  'reservedAt',
  'visitedAt',
  'postedAt',
  'paybackAt',
  'storeName',
  'address',
  'lat',
  'lng',
  'isLocationApproximate',
  'phone',
  'bookingPhone',
  'campaignUrl',
  'bookingUrl',
  'postUrl',
  'notes',
  'createdAt',
];

function getCell(campaign, column, { today, t }) {
  const value = campaign[column];
  if (column === 'status') return t(`status.${getStatus(campaign, today)}`);
  if (column === 'campaignType' || column === 'category') return t(`${column}.${value}`);
  if (column.endsWith('At') && value !== null) return formatISO9075(value);
  return value;
}

export function buildCampaignCsv(campaigns, { today, t }) {
  const fields = COLUMNS.map((column) => t(`csv.${column}`));
  const data = sortByDeadline(campaigns).map((campaign) =>
    COLUMNS.map((column) => getCell(campaign, column, { today, t })),
  );
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_START });
}
