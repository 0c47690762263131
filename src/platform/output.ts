import { Directory, File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { toUnusedFileName } from '@/domain/fileName';

export interface OutputFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type OutputChannel = 'share' | 'email' | 'print' | 'save';

/** The share sheet, and Android's mail and print dialogs, never report a cancellation. */
export type OutputOutcome = 'completed' | 'cancelled';

/** Hands a file to the system. A channel that the device lacks throws `OutputUnavailableError`. */
export type Output = Record<OutputChannel, (file: OutputFile) => Promise<OutputOutcome>>;

export class OutputUnavailableError extends Error {
  constructor(
    readonly channel: OutputChannel,
    cause?: unknown,
  ) {
    super(`Output channel ${channel} is unavailable`, { cause });
    this.name = 'OutputUnavailableError';
  }
}

const CANCELLATION_CODES = [
  'ERR_PRINT_INCOMPLETE',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

function isCancellation(error: unknown): boolean {
  return CANCELLATION_CODES.includes((error as { code?: string } | null)?.code ?? '');
}

export const phoneOutput: Output = {
  async share({ uri, name, mimeType }) {
    if (!(await Sharing.isAvailableAsync())) throw new OutputUnavailableError('share');
    await Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
    return 'completed';
  },

  async email({ uri, name }) {
    if (!(await MailComposer.isAvailableAsync())) throw new OutputUnavailableError('email');
    const { status } = await MailComposer.composeAsync({ subject: name, attachments: [uri] });
    return status === MailComposer.MailComposerStatus.CANCELLED ? 'cancelled' : 'completed';
  },

  async print({ uri }) {
    try {
      await Print.printAsync({ uri });
      return 'completed';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw new OutputUnavailableError('print', error);
    }
  },

  async save({ uri, name, mimeType }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      const takenNames = directory.list().map((entry) => entry.name);
      const file = directory.createFile(toUnusedFileName(name, takenNames), mimeType);
      file.write(await new File(uri).bytes());
      return 'completed';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
