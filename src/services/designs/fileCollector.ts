import { noop } from 'es-toolkit/function';

import type { FileStore } from '../../platform/fileStore';

export interface FileReferences {
  /** Loads every record that can reference a file. */
  load(): Promise<void>;
  /** Returns a predicate for the references at this instant. */
  createPredicate(): (fileName: string) => boolean;
}

export interface FileCollector {
  /**
   * Deletes no file while `operation` runs. Wrap everything from the first write of a file to the
   * moment when a record or a lease references it.
   */
  protectFiles<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Deletes the unreferenced files, as soon as no protected operation is running. */
  requestCollection(): void;
  dispose(): void;
}

export function createFileCollector(
  fileStore: FileStore,
  references: FileReferences,
): FileCollector {
  let operationCount = 0;
  let isRequested = false;
  let isCollecting = false;
  let isDisposed = false;
  let pendingDeletions: Promise<unknown> = Promise.resolve();

  async function collectFiles(): Promise<void> {
    await references.load();
    const fileNames = await fileStore.listFileNames();
    if (operationCount > 0 || isDisposed) {
      isRequested = true;
      return;
    }
    const isReferenced = references.createPredicate();
    const orphans = fileNames.filter(fileName => !isReferenced(fileName));
    pendingDeletions = Promise.allSettled(orphans.map(fileName => fileStore.deleteFile(fileName)));
    await pendingDeletions;
  }

  async function collectWhenIdle(): Promise<void> {
    if (!isRequested || isCollecting || isDisposed || operationCount > 0) {
      return;
    }
    isRequested = false;
    isCollecting = true;
    // After a failure, the orphans stay until the next collection.
    await collectFiles().catch(noop);
    isCollecting = false;
    await collectWhenIdle();
  }

  return {
    async protectFiles(operation) {
      operationCount += 1;
      try {
        // Names derive from content, so the operation could adopt a file that is being deleted.
        await pendingDeletions;
        return await operation();
      } finally {
        operationCount -= 1;
        void collectWhenIdle();
      }
    },
    requestCollection() {
      isRequested = true;
      void collectWhenIdle();
    },
    dispose() {
      isDisposed = true;
    },
  };
}
