import { screen } from '@testing-library/react-native';
import { cases } from '@/test/fixtures/notices.json';
import { advanceTime, launchApp } from '@/test/support/launchApp';
import { pressButton, pressElement, pressLabel, typeText } from '@/test/support/userActions';

const [{ text: NOTICE, expected: NOTICE_FIELDS }] = cases;

async function openForm(clipboardText, campaigns) {
  const app = await launchApp({ campaigns });
  app.clipboard.text = clipboardText;
  jest.spyOn(app.clipboard, 'readText');
  await pressLabel('New campaign');
  return app;
}

async function pasteClipboard() {
  await pressLabel('Paste the selection message');
  await advanceTime();
}

const isMarked = (field) =>
  screen.queryByTestId(`pasted-${field}`, { includeHiddenElements: true }) !== null;

test('does not read the clipboard before it is tapped', async () => {
  const { clipboard } = await openForm(NOTICE);
  expect(clipboard.readText).not.toHaveBeenCalled();
});

test('marks only the fields that it filled', async () => {
  await openForm(NOTICE);
  await pasteClipboard();
  expect(['title', 'deadline', 'paybackAmount'].filter(isMarked)).toEqual(['title', 'deadline']);
});

test('saves nothing by itself', async () => {
  const app = await openForm(NOTICE);
  await pasteClipboard();
  expect(await app.getServerCampaigns()).toEqual([]);
});

test('keeps what the user had typed', async () => {
  await openForm(NOTICE);
  await typeText('Title *', 'My title');
  await pasteClipboard();
  expect(screen.getByLabelText('Title *')).toHaveDisplayValue('My title');
  expect(screen.getByLabelText('Benefit *')).toHaveDisplayValue('35,000');
});

test('does not hide a typed store name by switching to a delivery', async () => {
  await openForm(cases.find(({ expected }) => expected.campaignType === 'delivery').text);
  await typeText('Store name', 'Bakehouse');
  await pasteClipboard();
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Bakehouse');
});

test("replaces the deadline that came from the calendar's selected day", async () => {
  const { clipboard } = await launchApp();
  clipboard.text = NOTICE;
  await pressElement(screen.getByTestId('day-2027-03-15'));
  await pressLabel('New campaign');
  await pasteClipboard();
  expect(screen.getByLabelText('Deadline *')).toHaveAccessibilityValue({ text: 'Sun, Mar 21' });
});

test('Undo restores the filled fields and keeps later edits', async () => {
  await openForm(NOTICE);
  await pasteClipboard();
  await typeText('Platform', 'Edited');
  await pressButton('Undo');
  expect(screen.getByLabelText('Title *')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Platform')).toHaveDisplayValue('Edited');
});

test('asks before pasted fields are discarded', async () => {
  await openForm(NOTICE);
  await pasteClipboard();
  await pressButton('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['an empty clipboard', ' ', /Nothing to paste/],
  ['unrecognised text', '내일 보자', /No campaign details/],
  ['oversized text', '가'.repeat(50_001), /over 50,000 characters/],
  [
    'a notice without a deadline',
    '업체명: 모퉁이식당\n제공: 3만원 식사권',
    /No deadline was found/,
  ],
])('explains %s', async (_description, text, expectedMessage) => {
  await openForm(text);
  await pasteClipboard();
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('warns when a campaign with the same link exists', async () => {
  await openForm(NOTICE, [{ title: 'Earlier', campaignUrl: NOTICE_FIELDS.campaignUrl }]);
  await pasteClipboard();
  expect(screen.getByText(/added this already.*Earlier/)).toBeVisible();
});
