/** Parses a few lines as part of a notice, so that each test states only the text that matters. */
import { parseNotice } from '@/domain/notice/parseNotice';

export const TODAY = '2027-03-02';

export function parseLines(text, today = TODAY) {
  return parseNotice(`체험단 안내입니다.\n${text}`, today);
}
