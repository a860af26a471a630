/** Runs a job while no other browser tab runs one of the same name. */
export type Exclusively = (name: string, job: () => Promise<void>) => Promise<void>;
