import PostalMime from 'postal-mime';
import { createEmailDraft } from './emailDraft';

const EMAIL = { subject: 'North field', body: 'Fläche: 5,26 ha', attachments: [] };

async function roundTripEmail(changes) {
  return PostalMime.parse(await createEmailDraft({ ...EMAIL, ...changes }).text());
}

test('the subject and body survive in any script', async () => {
  const subject = 'Поле 北の畑 𠮷 & "pond", '.repeat(4).trim();
  expect(await roundTripEmail({ subject })).toMatchObject({ subject, text: EMAIL.body });
});

test('a line break in the subject adds no header', async () => {
  const { headers } = await roundTripEmail({ subject: 'Field\r\nBcc: other@example.com' });
  expect(headers.map((header) => header.key)).not.toContain('bcc');
});

test.each(['North field (2).csv', 'Wiese "Süd"; 100%.csv', '北の畑.csv'])(
  'the attachment %j keeps its name and bytes',
  async (name) => {
    const bytes = Uint8Array.from({ length: 1000 }, (_, index) => index);
    const { attachments } = await roundTripEmail({
      attachments: [{ name, mimeType: 'text/csv', bytes }],
    });
    expect(attachments).toMatchObject([{ filename: name, mimeType: 'text/csv' }]);
    expect(new Uint8Array(attachments[0].content)).toEqual(bytes);
  },
);

test('no line is longer than 78 characters', async () => {
  const draft = createEmailDraft({
    subject: '𠮷'.repeat(60),
    body: 'x'.repeat(500),
    attachments: [],
  });
  expect(await draft.text()).not.toMatch(/.{79}/);
});
