import type { JobConsumer } from '../jobs/jobConsumer';

export const wordJobConsumers: JobConsumer[] = [];
