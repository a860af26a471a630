export interface SystemBack {
  /** `goBack` returns false when there is nothing left to close. */
  listen(goBack: () => boolean): void;
  /** How many times Back would now close something. */
  setDepth(depth: number): void;
}
