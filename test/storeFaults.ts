import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import type { KeyValueStore } from '@/services/types';

import { createMemoryKeyValueStore } from '../dev/memoryKeyValueStore';

export type StoredValues = Map<string, string>;

interface Operation {
  method: keyof KeyValueStore;
  key: string;
  value: string;
}

function isWrite({ method }: Operation): boolean {
  return method === 'set' || method === 'remove';
}

function countCharacters(values: StoredValues): number {
  return sumBy([...values.values()], (value) => value.length);
}

/** An in-memory store that records its operations and injects one fault at a time. */
export class FaultyKeyValueStore implements KeyValueStore {
  readonly values: StoredValues;
  /** A copy of `values` after each write: what a kill at that point leaves on the device. */
  snapshots: StoredValues[] = [];
  private operations: Operation[] = [];
  private injectFault: (operation: Operation) => void | Promise<void> = noop;
  private readonly memoryStore: KeyValueStore;

  constructor(initialValues: Iterable<[string, string]> = []) {
    this.values = new Map(initialValues);
    this.memoryStore = createMemoryKeyValueStore(this.values);
  }

  get(key: string): Promise<string | null> {
    return this.runOperation({ method: 'get', key, value: '' }, () => this.memoryStore.get(key));
  }

  set(key: string, value: string): Promise<void> {
    return this.runOperation({ method: 'set', key, value }, () => this.memoryStore.set(key, value));
  }

  remove(key: string): Promise<void> {
    return this.runOperation({ method: 'remove', key, value: '' }, () => this.memoryStore.remove(key));
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.runOperation({ method: 'getAllKeys', key: '', value: '' }, this.memoryStore.getAllKeys);
  }

  getRecordedKeys(method: Operation['method']): string[] {
    return this.operations.filter((operation) => operation.method === method).map(({ key }) => key);
  }

  clearRecording(): void {
    this.operations = [];
    this.snapshots = [];
  }

  clearFault(): void {
    this.injectFault = noop;
  }

  failOperations(shouldFail: (operation: Operation) => boolean): void {
    this.injectFault = (operation) => {
      if (shouldFail(operation)) {
        throw new Error(`injected failure of ${operation.method}("${operation.key}")`);
      }
    };
  }

  failWrites(): void {
    this.failOperations(isWrite);
  }

  /** Stores each new value of `failingKey` and still rejects. */
  failAfterStoring(failingKey: string): void {
    this.failOperations(({ method, key, value }) => {
      if (method !== 'set' || key !== failingKey) return false;
      this.values.set(key, value);
      return true;
    });
  }

  /** Rejects each `set` that leaves the store larger than its present size plus `freeCharacterCount`. */
  limitCapacity(freeCharacterCount = 0): void {
    const capacity = countCharacters(this.values) + freeCharacterCount;
    this.failOperations(
      ({ method, key, value }) =>
        method === 'set' && countCharacters(new Map(this.values).set(key, value)) > capacity,
    );
  }

  /** Returns the function that unblocks the writes. */
  blockWrites(): () => void {
    let unblockWrites: () => void = noop;
    const unblocked = new Promise<void>((resolve) => (unblockWrites = resolve));
    this.injectFault = (operation) => (isWrite(operation) ? unblocked : undefined);
    return unblockWrites;
  }

  private async runOperation<Value>(operation: Operation, execute: () => Promise<Value>): Promise<Value> {
    this.operations.push(operation);
    await this.injectFault(operation);
    const result = await execute();
    if (isWrite(operation)) this.snapshots.push(new Map(this.values));
    return result;
  }
}
