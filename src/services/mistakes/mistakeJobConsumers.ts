import type { JobConsumer } from '../jobs/jobConsumer';

export const mistakeJobConsumers: JobConsumer[] = [];
