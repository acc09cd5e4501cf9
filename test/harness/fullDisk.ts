const FULL_DISK_MESSAGE = 'SQLITE_FULL: database or disk is full';

/**
 * Lets `statementCount` statements succeed, and fails every later one but ROLLBACK. The returned
 * function ends the fault, and returns true if any statement failed.
 */
export function failAfterStatements({ databaseFiles }, statementCount) {
  let remainingCount = statementCount;
  databaseFiles.beforeQuery = statement => {
    if (statement !== 'ROLLBACK' && --remainingCount < 0) {
      throw new Error(FULL_DISK_MESSAGE);
    }
  };
  return function endFault() {
    databaseFiles.beforeQuery = undefined;
    return remainingCount < 0;
  };
}

/** Fails every transaction at its COMMIT. Reads keep working. */
export function failCommits({ databaseFiles }) {
  databaseFiles.beforeQuery = statement => {
    if (statement === 'COMMIT') {
      throw new Error(FULL_DISK_MESSAGE);
    }
  };
}
