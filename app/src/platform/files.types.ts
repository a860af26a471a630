/** Lets the person choose a file. Undefined if they do not. */
export type PickFile = () => Promise<{ name: string; bytes: Uint8Array } | undefined>;
