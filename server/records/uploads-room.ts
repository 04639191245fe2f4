/** Runs jobs side by side while their sizes fit. A small one need not wait behind a large one. */
export class Room {
  private free: number;
  private readonly waiting: (() => void)[] = [];

  constructor(capacity: number) {
    this.free = capacity;
  }

  async take<T>(size: number, job: () => Promise<T>): Promise<T> {
    while (size > this.free) await new Promise<void>((wake) => this.waiting.push(wake));
    this.free -= size;
    try {
      return await job();
    } finally {
      this.free += size;
      for (const wake of this.waiting.splice(0)) wake();
    }
  }
}
