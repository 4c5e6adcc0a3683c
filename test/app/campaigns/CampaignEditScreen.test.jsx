import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeNativeViews } from '@/test/fakes/fakeNativeViews';
import { launchApp, simulateEvent } from '@/test/support/launchApp';
import {
  fillNewCampaign,
  openDetail,
  pressButton,
  pressLabel,
  saveForm,
  typeText,
} from '@/test/support/userActions';

async function editTitle(title) {
  const app = await launchApp({ campaigns: [{ notes: 'Original' }] });
  await openDetail();
  await pressLabel('Edit');
  await typeText('Title *', title);
  return app;
}

describe('Save', () => {
  test('stores pasted amounts and phone numbers in their normal form', async () => {
    const app = await launchApp();
    await fillNewCampaign();
    await typeText('Benefit *', '30,000원');
    await typeText('Phone', '+82 10-1234-0000');
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([
      { benefitValue: 30_000, phone: '010-1234-0000' },
    ]);
  });

  test('names each missing field', async () => {
    await launchApp();
    await pressLabel('New campaign');
    await pressLabel('Save');
    expect(screen.getByText('Enter a title.')).toBeVisible();
    expect(screen.getByText('Choose a deadline.')).toBeVisible();
  });

  test('keeps a text that is too long, and names the limit', async () => {
    await launchApp();
    await fillNewCampaign({ title: '가'.repeat(81) });
    await pressLabel('Save');
    expect(screen.getByText('Use at most 80 characters.')).toBeVisible();
    expect(screen.getByLabelText('Title *')).toHaveDisplayValue('가'.repeat(81));
  });

  test('accepts a past deadline after a warning', async () => {
    const app = await launchApp();
    await fillNewCampaign({ deadline: '2027-03-09' });
    expect(screen.getByText('This date has passed. You can still save.')).toBeVisible();
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([{ deadline: '2027-03-09' }]);
  });

  test('creates one campaign on a double tap', async () => {
    const app = await launchApp();
    await fillNewCampaign();
    const saveButton = screen.getByLabelText('Save');
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(await app.getServerCampaigns()).toHaveLength(1);
  });

  test('reports a failed local write and keeps the form', async () => {
    const { storage } = await launchApp();
    await fillNewCampaign();
    storage.failWrites();
    await pressLabel('Save');
    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title *')).toHaveDisplayValue('Pasta');
  });

  test("takes the category and the deadline from Android's dialogs", async () => {
    const pickers = {
      presentation: 'dialog',
      OptionPicker: fakeNativeViews.pickers.OptionPicker,
      openDateTimeDialog: async () => new Date('2027-03-25T00:00'),
    };
    const app = await launchApp({ changeServices: (services) => (services.pickers = pickers) });
    await pressLabel('New campaign');
    await typeText('Title *', 'Hotel');
    await pressLabel('Deadline *');
    await simulateEvent(() => screen.getByTestId('picker').props.onChange('travel'));
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([
      { category: 'travel', deadline: '2027-03-25' },
    ]);
  });
});

describe('Cancel', () => {
  test('closes an unchanged form without a question', async () => {
    await launchApp();
    await pressLabel('New campaign');
    await pressButton('Cancel');
    expect(screen.getByText('March 2027')).toBeVisible();
  });

  test('keeps the text when the user chooses to keep editing', async () => {
    await editTitle('Risotto');
    await pressButton('Cancel');
    await pressLabel('Keep editing');
    expect(screen.getByLabelText('Title *')).toHaveDisplayValue('Risotto');
  });

  test('stores nothing when the user chooses to discard', async () => {
    await editTitle('Risotto');
    await pressButton('Cancel');
    await pressLabel('Discard');
    expect(screen.getByRole('heading', { name: 'Pasta' })).toBeVisible();
  });
});

describe('while another device changes the campaign', () => {
  test('the open form keeps its text', async () => {
    const app = await editTitle('Risotto');
    await app.editOnOtherDevice({ title: 'Pizza', notes: 'Remote' });
    expect(screen.getByLabelText('Title *')).toHaveDisplayValue('Risotto');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Original');
  });

  test("Save keeps the other device's change to another field", async () => {
    const app = await editTitle('Risotto');
    await app.editOnOtherDevice({ notes: 'Remote' });
    await saveForm();
    expect(await app.getServerCampaigns()).toMatchObject([{ title: 'Risotto', notes: 'Remote' }]);
  });

  test('Save offers to keep a deleted campaign as a new one', async () => {
    const app = await editTitle('Risotto');
    await app.deleteOnOtherDevice();
    await pressLabel('Save');
    await pressLabel('Save as new');
    expect(await app.getServerCampaigns()).toMatchObject([{ title: 'Risotto', notes: 'Original' }]);
  });
});
