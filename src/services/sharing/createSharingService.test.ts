import { unzipSync } from 'fflate';
import { createMemoryAdapters } from '../../../dev/standIns/createMemoryAdapters';
import { createParcel } from '../../../test/cloud/exportFixtures';
import { MAX_EMAIL_BYTES } from '../../core/sharing/emailSize';
import { createServices } from '../createServices';

let adapters, item, services, sharing;

const getFileName = ({ path }) => path.split('/').at(-1);
const getAllFileNames = () => ['North field.csv', ...item.photos.map(({ id }) => `${id}.jpg`)];
const getEmail = () => sharing.composeEmail.mock.calls[0][0];
const getSharedFile = () => sharing.shareFile.mock.calls[0][0];
const getJobs = () => [...services.cloud.records.getState().jobs.values()];

beforeEach(async () => {
  sharing = {
    composeEmail: jest.fn(async () => 'sent'),
    composeTextMessage: jest.fn(async () => 'sent'),
    shareFile: jest.fn(async () => 'handedOff'),
  };
  adapters = { ...createMemoryAdapters(), sharing };
  services = await createServices(adapters);
  item = await createParcel(services, ['photo A', 'photo B']);
});

afterEach(async () => {
  await services.cloud.drainQueue();
  await services.store.close();
});

test('an e-mail has the CSV and all photos, and a finished job', async () => {
  await services.sharing.sendEmail([item.id], 'original');
  expect(getEmail().attachments.map(getFileName)).toEqual(getAllFileNames());
  expect(getJobs()).toMatchObject([{ channel: 'email', itemIds: [item.id], state: 'done' }]);
});

test('an e-mail of a selection summarizes each Item', async () => {
  const otherItem = await createParcel(services, [], 'South field');
  await services.sharing.sendEmail([item.id, otherItem.id], 'original');
  expect(getEmail().subject).toBe('2 records');
  expect(getEmail().body).toMatch(/North field: area.*South field: area/s);
});

test('a text message has the summary in the current units, and the CSV', async () => {
  await services.settings.updateSettings({ units: 'imperial' });
  await services.sharing.sendTextMessage([item.id]);
  const [{ body, attachment }] = sharing.composeTextMessage.mock.calls[0];
  expect(body).toMatch(/^North field: area 12\.99 acres.*perimeter 0\.57 mi, 4 points/);
  expect(getFileName(attachment)).toBe('North field.csv');
});

test('without a mail account, a zip goes to the share sheet', async () => {
  sharing.composeEmail.mockResolvedValue('unavailable');
  const result = await services.sharing.sendEmail([item.id], 'original');
  expect(result).toEqual({ outcome: 'handedOff', usedFallback: true });
  const entries = unzipSync(await adapters.files.readFile(getSharedFile().path));
  expect(Object.keys(entries)).toEqual(getAllFileNames());
});

test('without text messaging, the CSV goes to the share sheet', async () => {
  sharing.composeTextMessage.mockResolvedValue('unavailable');
  await services.sharing.sendTextMessage([item.id]);
  expect(getFileName(getSharedFile())).toBe('North field.csv');
});

test('a device that cannot share at all leaves a failed job', async () => {
  sharing.shareFile.mockResolvedValue('unavailable');
  await expect(services.sharing.shareFile([item.id], 'csv')).rejects.toThrow('cannot share files');
  expect(getJobs()).toMatchObject([{ state: 'failed' }]);
});

test('a composer that fails leaves a failed job with the reason', async () => {
  sharing.composeEmail.mockRejectedValue(new Error('No activity found'));
  await expect(services.sharing.sendEmail([item.id], 'original')).rejects.toThrow();
  expect(getJobs()).toMatchObject([{ state: 'failed', error: 'Error: No activity found' }]);
});

test('a cancelled task opens no composer', async () => {
  const options = { signal: AbortSignal.abort() };
  await expect(services.sharing.sendEmail([item.id], 'original', options)).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(sharing.composeEmail).not.toHaveBeenCalled();
});

describe('with 18 MB of photos', () => {
  beforeEach(async () => {
    for (const { localUri } of item.photos)
      await adapters.files.writeFile(localUri, new Uint8Array(9e6));
  });

  test('an e-mail is refused with its size', async () => {
    await expect(services.sharing.sendEmail([item.id], 'original')).rejects.toMatchObject({
      message: expect.stringContaining('19 MB'),
      canShrink: true,
    });
    expect(sharing.composeEmail).not.toHaveBeenCalled();
  });

  test('smaller copies of every photo fit, even when they shrink less than estimated', async () => {
    adapters.imageEncoder.encodeJpeg = async (_uri, sidePx) => ({
      bytes: new Uint8Array(sidePx * 4394),
    });
    await services.sharing.sendEmail([item.id], 'smaller');
    const files = await Promise.all(
      getEmail().attachments.map(({ path }) => adapters.files.openFile(path)),
    );
    expect(files.map((file) => file.name)).toEqual(getAllFileNames());
    expect(files.reduce((sum, file) => sum + file.sizeBytes, 0)).toBeLessThan(MAX_EMAIL_BYTES);
  });

  test('a cloud link replaces the photos', async () => {
    const link = { url: 'http://127.0.0.1/s/token', expiresAt: '2100-03-15T12:00:00.000Z' };
    adapters.exportStore.createLink = async () => link;
    await services.sharing.sendEmail([item.id], 'link');
    expect(getEmail().attachments.map(getFileName)).toEqual(['North field.csv']);
    expect(getEmail().body).toMatch(/\/s\/token\nExpires 1\d Mar 2100/);
  });

  test('the originals can be attached anyway', async () => {
    await services.sharing.sendEmail([item.id], 'unlimited');
    expect(getEmail().attachments.map(getFileName)).toEqual(getAllFileNames());
  });
});
