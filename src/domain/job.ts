export type JobKind = 'erase' | 'ocrWord' | 'eraseAndOcrWord';

/** Why a job failed, in the categories that the app explains to the user. */
export type JobFailure = 'timeout' | 'unreadable' | 'noText' | 'vipRequired' | 'server' | 'device';
