import { enterText, openTab, pressButton, selectOption } from './userActions';

export async function openEventDetails(siteName = 'City Hall') {
  await openTab('List');
  await pressButton(new RegExp(`^${siteName},`));
}

export async function searchTown(query) {
  await enterText('Search for a town or address', query);
  await pressButton('Search');
}

/** Starts on Event details. `leadTime` is "1 day", "3 hours" or "1 hour". */
export async function setReminder(leadTime = '1 day') {
  await pressButton('Reminder');
  await selectOption(new RegExp(`^${leadTime} before`));
}

/** Starts and ends on the tabs. */
export async function setReminderForEvent(siteName) {
  await openEventDetails(siteName);
  await setReminder();
  await pressButton('Go back');
}

export async function pickDate(buttonName, date) {
  await pressButton(buttonName);
  await enterText('YYYY-MM-DD', date);
  await pressButton('Done');
}

export async function openSettingsRow(name) {
  await openTab('Settings');
  await pressButton(name);
}

export async function addDonation(date) {
  await openSettingsRow('Add donation');
  await pickDate(/^Date,/, date);
  await pressButton('Save donation');
}

export async function openQuestionnaire() {
  await openTab('Info');
  await pressButton(/^Can I donate/);
}

export async function answerQuestions({
  age = '30',
  weight = '70',
  tattoo = 'No',
  fever = 'No',
} = {}) {
  await enterText('Age in years', age);
  await pressButton('Next');
  await enterText('Weight in kg', weight);
  await pressButton('Next');
  await selectOption(tattoo);
  await pressButton('Next');
  await selectOption(fever);
  await pressButton('Next');
}

/** Starts on the Backup screen. Returns the file's text. */
export async function exportBackup(device) {
  await pressButton(/^Export a backup/);
  return device.files.shareJsonFile.mock.lastCall[1];
}

/** Starts on the Backup screen. */
export async function chooseBackupFile(device, text) {
  device.files.pickFile.mockResolvedValue({
    byteCount: Buffer.byteLength(text),
    readText: async () => text,
  });
  await pressButton(/^Restore from a file/);
}
