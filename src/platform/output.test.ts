import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { OutputUnavailableError, phoneOutput } from './output';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { CANCELLED: 'cancelled' },
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(),
}));

const FILE = { uri: 'file:///cache/Quiz.pdf', name: 'Quiz.pdf', mimeType: 'application/pdf' };

test('the share sheet receives the file and its type', async () => {
  await phoneOutput.share(FILE);
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/Quiz.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Quiz.pdf',
  });
});

test('closing the print dialog is a cancellation', async () => {
  jest.mocked(Print.printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  expect(await phoneOutput.print(FILE)).toBe('cancelled');
});

test('any other print failure makes printing unavailable', async () => {
  jest.mocked(Print.printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(phoneOutput.print(FILE)).rejects.toThrow(OutputUnavailableError);
});

test('discarding the e-mail is a cancellation', async () => {
  const status = MailComposer.MailComposerStatus.CANCELLED;
  jest.mocked(MailComposer.composeAsync).mockResolvedValue({ status });
  expect(await phoneOutput.email(FILE)).toBe('cancelled');
});

test('a device without a mail app makes e-mail unavailable', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValueOnce(false);
  await expect(phoneOutput.email(FILE)).rejects.toThrow(OutputUnavailableError);
});
