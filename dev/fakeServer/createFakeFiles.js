import { createEmitter } from '../../src/utils/createEmitter';

const DEFAULT_OUTCOME = { confidence: 0.9 };

/** An outcome is `{confidence, lowConfidenceBars?}`, `{errorCode}`, or `{progress}` if unfinished. */
export function formatStatus({ outcome: { confidence = null, errorCode = null, progress } }) {
  if (progress !== undefined) return { status: 'processing', confidence, errorCode, progress };
  return { status: errorCode ? 'failed' : 'ready', confidence, errorCode };
}

/** The fake server's files. A conversion has its outcome at once. */
export function createFakeFiles({ clock }) {
  const changes = createEmitter();
  let files = [];
  let nextOutcome = DEFAULT_OUTCOME;
  let serialNumber = 0;

  function addFile(account, { idempotencyKey, title, parts }) {
    let file = files.find(
      (other) => other.account === account && other.idempotencyKey === idempotencyKey
    );
    if (!file) {
      const createdAt = clock.getDate().toISOString();
      file = {
        remoteFileId: `file-${++serialNumber}`,
        account,
        idempotencyKey,
        title,
        parts,
        createdAt,
      };
      files.push(file);
    }
    if (!file.outcome || file.outcome.errorCode) file.outcome = nextOutcome;
    return file;
  }

  /** Sets the outcome of every unfinished conversion and of all later ones. */
  function setOutcome(outcome) {
    nextOutcome = outcome;
    for (const file of files.filter((other) => other.outcome.progress !== undefined)) {
      file.outcome = outcome;
      changes.emit(file);
    }
  }

  return {
    addFile,
    setOutcome,
    onChange: changes.subscribe,
    listAll: () => files,
    listOwned: (account) => files.filter((file) => file.account === account),
    removeFiles(removedFiles) {
      files = files.filter((file) => !removedFiles.includes(file));
    },
  };
}
