const LEVEL_COUNT = 16;
/** 2^32 divided by the golden ratio, whose multiples are evenly spread modulo 2^32. */
const HASH_MULTIPLIER = 0x9e3779b1;

/** `previous[0]` and `next[0]` are the adjacent nodes. Only the head has no value. */
export interface ListNode<T> {
  value: T | undefined;
  previous: ListNode<T>[];
  next: (ListNode<T> | undefined)[];
}

/**
 * An ordered list with O(log n) insertion. Unlike a search tree it removes by node and never by
 * key, so it stays intact when rounding makes comparisons inconsistent.
 */
export function createSkipList<T>() {
  const head: ListNode<T> = { value: undefined, previous: [], next: [] };
  let insertionCount = 0;

  /** The last node of the leading run whose values satisfy `isBefore`, or the head. */
  function findLastNode(isBefore: (value: T) => boolean): ListNode<T> {
    let node = head;
    for (let level = head.next.length - 1; level >= 0; level--) {
      let next = node.next[level];
      while (next?.value && isBefore(next.value)) {
        node = next;
        next = node.next[level];
      }
    }
    return node;
  }

  function insertAfter(predecessor: ListNode<T>, value: T): ListNode<T> {
    const hash = Math.imul(++insertionCount, HASH_MULTIPLIER);
    const height = Math.min(LEVEL_COUNT, 1 + Math.clz32(hash));
    const node: ListNode<T> = { value, previous: [], next: [] };
    let previous = predecessor;
    for (let level = 0; level < height; level++) {
      while (previous !== head && previous.next.length <= level) {
        previous = previous.previous[level - 1] ?? head;
      }
      const next = previous.next[level];
      node.previous.push(previous);
      node.next.push(next);
      previous.next[level] = node;
      if (next) next.previous[level] = node;
    }
    return node;
  }

  function removeNode(node: ListNode<T>): void {
    node.previous.forEach((previous, level) => {
      const next = node.next[level];
      previous.next[level] = next;
      if (next) next.previous[level] = previous;
    });
  }

  return { findLastNode, insertAfter, removeNode };
}
