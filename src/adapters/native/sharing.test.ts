import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { installNativeModule } from './test/fakePlatform';

const nativeMail = installNativeModule('ExpoMailComposer', {
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
});
const nativeSms = installNativeModule('ExpoSMS', {
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })),
});
const nativeSharing = installNativeModule('ExpoSharing', { shareAsync: jest.fn() });
const nativePrint = installNativeModule('ExpoPrint', { printToFileAsync: jest.fn() });
const sharing = require('./sharing').createNativeSharing();
const printer = require('./printer').createNativePrinter();

const CSV = { path: 'outbox/North field.csv', mimeType: 'text/csv' };
const CSV_URI = 'file:///mock/document/outbox/North%20field.csv';
const PHOTO = { path: 'photos/1.jpg', mimeType: 'image/jpeg' };
const EMAIL = { subject: 'North field', body: '5.26 ha', attachments: [CSV, PHOTO] };
const TEXT_MESSAGE = { body: '5.26 ha', attachment: CSV };

describe('e-mail', () => {
  test('attaches every file', async () => {
    await sharing.composeEmail(EMAIL);
    expect(nativeMail.composeAsync).toHaveBeenLastCalledWith({
      ...EMAIL,
      attachments: [CSV_URI, 'file:///mock/document/photos/1.jpg'],
    });
  });

  test.each(
    Platform.select({
      ios: [
        ['sent', 'sent'],
        ['saved', 'savedAsDraft'],
        ['cancelled', 'cancelled'],
      ],
      android: [['sent', 'handedOff']],
    }),
  )('status %s is %s', async (status, expectedOutcome) => {
    nativeMail.composeAsync.mockResolvedValueOnce({ status });
    expect(await sharing.composeEmail(EMAIL)).toBe(expectedOutcome);
  });

  test('is unavailable with no mail account', async () => {
    nativeMail.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await sharing.composeEmail(EMAIL)).toBe('unavailable');
  });
});

describe('text message', () => {
  test('attaches a URI that the messaging app can read', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://app/field.csv');
    await sharing.composeTextMessage(TEXT_MESSAGE);
    const uri = Platform.select({ ios: CSV_URI, android: 'content://app/field.csv' });
    expect(nativeSms.sendSMSAsync).toHaveBeenLastCalledWith([], '5.26 ha', {
      attachments: [{ uri, mimeType: 'text/csv', filename: 'North field.csv' }],
    });
  });

  test.each(
    Platform.select({
      ios: [
        ['sent', 'sent'],
        ['cancelled', 'cancelled'],
      ],
      android: [['unknown', 'handedOff']],
    }),
  )('result %s is %s', async (result, expectedOutcome) => {
    nativeSms.sendSMSAsync.mockResolvedValueOnce({ result });
    expect(await sharing.composeTextMessage(TEXT_MESSAGE)).toBe(expectedOutcome);
  });

  test('is unavailable with no telephony', async () => {
    nativeSms.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await sharing.composeTextMessage(TEXT_MESSAGE)).toBe('unavailable');
  });

  test('is unavailable when the composer cannot open', async () => {
    const message = Platform.select({
      ios: `Failed to attach file: ${CSV_URI}`,
      android: 'No messaging application available',
    });
    nativeSms.sendSMSAsync.mockRejectedValueOnce(new Error(message));
    expect(await sharing.composeTextMessage(TEXT_MESSAGE)).toBe('unavailable');
  });

  test('rejects when sending fails', async () => {
    nativeSms.sendSMSAsync.mockRejectedValueOnce(new Error('SMS message sending failed'));
    await expect(sharing.composeTextMessage(TEXT_MESSAGE)).rejects.toThrow('sending failed');
  });
});

test('the share sheet gets the file and claims no result', async () => {
  expect(await sharing.shareFile(CSV)).toBe('handedOff');
  expect(nativeSharing.shareAsync).toHaveBeenLastCalledWith(CSV_URI, { mimeType: 'text/csv' });
});

test('a PDF is shared under its own name, replacing an earlier one', async () => {
  nativePrint.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'f81d4fae.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  await printer.exportPdf({ html: 'first', fileName: 'North field.pdf' });
  await printer.exportPdf({ html: 'second', fileName: 'North field.pdf' });

  const sharedFile = new File(nativeSharing.shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['North field.pdf', 'second']);
});
