/**
 * Reads campaign fields from a pasted selection message or campaign page, on the device.
 * docs/notice-parsing.md describes the steps and the rule for each field.
 */
import { campaignSchema } from '@/domain/campaignSchema';
import { inferCampaignType, inferCategory } from './classifyCampaign';
import { normalizeLines } from './normalizeLines';
import { readAddress } from './readAddress';
import { readAmounts } from './readAmounts';
import { readDeadline } from './readDeadline';
import { readLinks } from './readLinks';
import { hasSeveralCampaigns, readNames } from './readNames';
import { readNotes } from './readNotes';
import { readPhones } from './readPhones';
import { removeFooter, splitSections } from './sections';

export const MAX_NOTICE_LENGTH = 50_000;

const CAMPAIGN_WORD = /체험단|체험권|캠페인|협찬|리뷰어|기자단|서포터즈|제공 ?내역/;
const OTHER_MESSAGE_WORD = /\(광고\)|수신 ?거부|주문하신|주문 ?번호|적립금|참가비|회비|채용|과제/;
const CAMPAIGN_KINDS = ['storeName', 'benefit', 'payback', 'keywords', 'deadline', 'reviewPeriod'];

export class NoticeTooLongError extends Error {
  constructor(length) {
    super(`text.length ${length} exceeds MAX_NOTICE_LENGTH ${MAX_NOTICE_LENGTH}`);
    this.name = 'NoticeTooLongError';
  }
}

function readFields(notice, today) {
  const { platform, campaignUrl, bookingUrl } = readLinks(notice);
  if (hasSeveralCampaigns(notice)) return { platform };

  const { title, storeName } = readNames(notice);
  const address = readAddress(notice);
  const notes = readNotes(notice);
  const campaignType = inferCampaignType(notice, address);
  const storeFields = { storeName, address, bookingUrl, ...readPhones(notice) };
  return {
    title,
    platform,
    campaignUrl,
    campaignType,
    category: inferCategory(notice, { title, notes }),
    deadline: readDeadline(notice, today),
    notes,
    ...readAmounts(notice),
    // The address and phone in a delivery notice are the blogger's own.
    ...(campaignType === 'delivery' ? {} : storeFields),
  };
}

/** Returns the stored form of each field that has a value and passes the form's validation. */
function keepValidFields(fields) {
  const validFields = {};
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    const result = campaignSchema.shape[name].safeParse(String(value));
    if (result.success) validFields[name] = result.data;
  }
  return validFields;
}

/** Invitations, receipts and advertisements also have addresses, phones and amounts. */
function isCampaignNotice({ lines, sections }, fields) {
  const { category, campaignType, ...statedFields } = fields;
  if (Object.keys(statedFields).length === 0) return false;
  if (fields.platform || lines.some((line) => CAMPAIGN_WORD.test(line))) return true;
  if (lines.some((line) => OTHER_MESSAGE_WORD.test(line))) return false;
  const labelKinds = CAMPAIGN_KINDS.filter((kind) =>
    sections.some((section) => section.kind === kind),
  );
  return fields.deadline !== undefined || labelKinds.length >= 2;
}

/**
 * Returns the fields found in `text` in their stored form, or `{}` if it is not a notice.
 * `today` is `YYYY-MM-DD`. Throws NoticeTooLongError if `text` exceeds MAX_NOTICE_LENGTH.
 */
export function parseNotice(text, today) {
  if (text.length > MAX_NOTICE_LENGTH) throw new NoticeTooLongError(text.length);
  const lines = removeFooter(normalizeLines(text));
  const notice = { lines: lines.filter((line) => line !== ''), sections: splitSections(lines) };
  const fields = keepValidFields(readFields(notice, today));
  return isCampaignNotice(notice, fields) ? fields : {};
}
