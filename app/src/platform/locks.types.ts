/** Runs a job while no other of the same name runs, here or in another browser tab. */
export type Exclusively = <T>(name: string, job: () => Promise<T>) => Promise<T>;
