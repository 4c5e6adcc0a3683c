import { fillTemplate } from '@/domain/reservationMessage';

const VALUES = { store: '달빛제과', date: '3월 11일', title: '빵 체험' };

test('fills every occurrence of each placeholder', () => {
  expect(fillTemplate('{store}/{date}/{title}/{store}', VALUES)).toBe(
    '달빛제과/3월 11일/빵 체험/달빛제과',
  );
});

test('accepts the capitals and spaces that a phone keyboard adds', () => {
  expect(fillTemplate('{Store} { date }', VALUES)).toBe('달빛제과 3월 11일');
});

test('leaves an unknown placeholder as it is', () => {
  expect(fillTemplate('{name}', VALUES)).toBe('{name}');
});

test.each(['{store}', '$&', '$1'])('a title of %s stays as typed', (title) => {
  expect(fillTemplate('{title}', { ...VALUES, title })).toBe(title);
});
