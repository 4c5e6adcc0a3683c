/** What a user does in the rendered app. Controls are found by their accessible names. */
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

/** Does not await the handler, whose promise stays pending while a sheet is open. */
export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function pressLabel(label) {
  await pressElement(await screen.findByLabelText(label));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent(input, 'focus'));
  await act(async () => fireEvent.changeText(input, text));
}

export async function blurField(label) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

/** Selects `value` in the open picker sheet. */
export async function confirmPicker(value) {
  const picker = await screen.findByTestId('picker');
  await act(async () => picker.props.onChange(value));
  await pressButton('Done');
}

export async function pickValue(label, value) {
  await pressLabel(label);
  await confirmPicker(value);
}

export async function setReminderSwitch(value) {
  const toggle = await screen.findByLabelText('Daily reminder');
  await act(async () => fireEvent(toggle, 'valueChange', value));
}

export async function openDetail(title = 'Pasta') {
  await pressLabel('List');
  await pressLabel(/^All \d+$/);
  await pressElement(await screen.findByText(title));
}

/** Opens the form of a new campaign and fills its two required fields. */
export async function fillNewCampaign({ title = 'Pasta', deadline = '2027-03-20' } = {}) {
  await pressLabel('New campaign');
  await typeText('Title *', title);
  await pickValue('Deadline *', new Date(`${deadline}T00:00`));
}

export async function saveForm() {
  await pressLabel('Save');
  await waitFor(() => expect(screen.queryByLabelText('Title *')).toBeNull());
}

/** Presses the button that a swipe reveals behind the List's first row, and confirms. */
export async function deleteFirstRow() {
  await pressLabel('List');
  const [button] = await screen.findAllByTestId('swipe-delete', { includeHiddenElements: true });
  await pressElement(button);
  await pressLabel('Delete campaign');
}

export async function confirmAccountDeletion() {
  await pressLabel('Settings');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'delete ');
  await pressLabel('Delete account');
}

export async function submitSignIn(email, password) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressLabel('Sign in');
}

/** The titles of the campaign cards on the screen, in order. */
export function getCardTitles() {
  return screen
    .queryAllByTestId('campaign-card')
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

/** The icons or dots with `testId` in the calendar cell of `day`. */
export function getDayMarks(day, testId) {
  const cell = screen.getByTestId(`day-${day}`);
  return within(cell).queryAllByTestId(testId, { includeHiddenElements: true });
}
