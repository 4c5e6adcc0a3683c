import * as fc from 'fast-check';
import { campaignSchema } from '@/domain/campaignSchema';
import { MAX_NOTICE_LENGTH, NoticeTooLongError, parseNotice } from '@/domain/notice/parseNotice';
import noticeLayouts from '@/test/fixtures/noticeLayouts.json';
import { TODAY } from './parseLines';

test('accepts text of exactly MAX_NOTICE_LENGTH', () => {
  const text = '리뷰 마감: 3/21'.padStart(MAX_NOTICE_LENGTH);
  expect(parseNotice(text, TODAY)).toEqual({ deadline: '2027-03-21' });
});

test('throws NoticeTooLongError for longer text', () => {
  expect(() => parseNotice(' '.repeat(MAX_NOTICE_LENGTH + 1), TODAY)).toThrow(NoticeTooLongError);
});

test.each(['', ' \n ', '내일 카페 예약했어', '체험단 방문형이 좋더라', 'https://example.com/a'])(
  'returns no fields for %j',
  (text) => {
    expect(parseNotice(text, TODAY)).toStrictEqual({});
  },
);

test('omits a field that fails validation and keeps the others', () => {
  const text = `캠페인명: ${'가'.repeat(81)}\n리뷰 마감: 3/21`;
  expect(parseNotice(text, TODAY)).toStrictEqual({ deadline: '2027-03-21' });
});

describe('properties', () => {
  const RUN_PARAMETERS = { seed: 20270302, numRuns: 2000 };
  const texts = noticeLayouts.cases.map(({ text }) => text);
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const token = fc.constantFrom(...new Set(texts.flatMap((text) => text.split(/(?<=[\s:~(])/))));
  const line = fc.constantFrom(...texts.flatMap((text) => text.split(/(?<=\n)/)));
  const fragment = fc.oneof(codeUnit, token, line, fc.nat().map(String), fc.string());
  const shuffledNotice = fc.string({ unit: fragment, maxLength: 60, size: 'max' });
  const editedNotice = fc
    .tuple(fc.constantFrom(...texts), fc.nat(300), fragment, fc.integer({ min: 1, max: 100 }))
    .map(
      ([text, index, insertion, count]) =>
        text.slice(0, index) + insertion.repeat(count) + text.slice(index),
    );
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), shuffledNotice, editedNotice);

  test('no string causes an exception', () => {
    const property = fc.property(anyText, (text) => {
      expect(() => parseNotice(text, TODAY)).not.toThrow();
    });
    fc.assert(property, RUN_PARAMETERS);
  });

  test('each returned field passes its validation unchanged', () => {
    const property = fc.property(anyText, (text) => {
      for (const [name, value] of Object.entries(parseNotice(text, TODAY))) {
        expect(campaignSchema.shape[name].parse(String(value))).toBe(value);
      }
    });
    fc.assert(property, RUN_PARAMETERS);
  });

  test('text without digits gives no deadline and no amount', () => {
    const property = fc.property(anyText, (text) => {
      const fields = parseNotice(text.normalize('NFKC').replace(/\d/g, ''), TODAY);
      expect(fields.deadline ?? fields.benefitValue ?? fields.paybackAmount).toBeUndefined();
    });
    fc.assert(property, RUN_PARAMETERS);
  });
});
