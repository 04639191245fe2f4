/** Runs the jobs of one key one after another, in the order given. */
export class Turns {
  private readonly last = new Map<string, Promise<unknown>>();

  take<T>(key: string, job: () => Promise<T>): Promise<T> {
    const result = (this.last.get(key) ?? Promise.resolve()).then(job);
    const settled = Promise.allSettled([result]).then(() => {
      if (this.last.get(key) === settled) this.last.delete(key);
    });
    this.last.set(key, settled);
    return result;
  }

  /** Resolves when every job given so far has ended. */
  async drained(): Promise<void> {
    await Promise.all(this.last.values());
  }
}
