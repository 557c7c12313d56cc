/** A binary min-heap. */
export class PriorityQueue<Entry extends { priority: number }> {
  private readonly entries: Entry[] = [];

  get size(): number {
    return this.entries.length;
  }

  push(entry: Entry): void {
    const { entries } = this;
    let index = entries.length;
    while (index > 0) {
      const parentIndex = (index - 1) >> 1;
      const parent = entries[parentIndex];
      if (!parent || parent.priority <= entry.priority) {
        break;
      }
      entries[index] = parent;
      index = parentIndex;
    }
    entries[index] = entry;
  }

  /** Removes and returns the entry with the lowest priority. */
  pop(): Entry | undefined {
    const firstEntry = this.entries[0];
    const lastEntry = this.entries.pop();
    if (lastEntry && lastEntry !== firstEntry) {
      this.replaceRoot(lastEntry);
    }
    return firstEntry;
  }

  private replaceRoot(entry: Entry): void {
    const { entries } = this;
    let index = 0;
    while (true) {
      const leftIndex = 2 * index + 1;
      const left = entries[leftIndex];
      const right = entries[leftIndex + 1];
      const childIndex =
        left && right && right.priority < left.priority ? leftIndex + 1 : leftIndex;
      const child = entries[childIndex];
      if (!child || entry.priority <= child.priority) {
        break;
      }
      entries[index] = child;
      index = childIndex;
    }
    entries[index] = entry;
  }
}
