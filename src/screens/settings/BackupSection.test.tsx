import { render, screen, userEvent } from '@testing-library/react-native';
import { UserError } from '../../core/userError';
import { ServicesContext } from '../servicesContext';
import { BackupSection } from './BackupSection';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

function renderSection(methods) {
  const backup = {
    createBackup: async () => ({ itemCount: 2, photoCount: 1, missingPhotoCount: 0 }),
    pickBackupFile: async () => ({ name: 'backup.zip' }),
    ...methods,
  };
  render(
    <ServicesContext value={{ backup }}>
      <BackupSection />
    </ServicesContext>,
  );
}

test.each([
  ['handedOff', /Check that the file arrived/],
  ['cancelled', 'Backup not saved'],
])('the share outcome %s is not reported as saved', async (outcome, expectedText) => {
  renderSection({ shareBackup: async () => outcome });
  await pressButton('Create backup');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed restore shows its cause', async () => {
  renderSection({ restoreBackup: () => Promise.reject(new UserError('Storage is full.')) });
  await pressButton('Restore backup');
  expect(await screen.findByText('Storage is full.')).toBeOnTheScreen();
});

test('Cancel stops a restore and says how to continue', async () => {
  renderSection({
    restoreBackup: (_file, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  });
  await pressButton('Restore backup');
  await pressButton('Cancel');
  expect(await screen.findByText(/Run it again/)).toBeOnTheScreen();
});
