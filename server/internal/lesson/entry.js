// The entry point of lesson.generated.js. lesson.go provides `reportProgress`.
import { buildLesson } from '../../../src/domain/arrangement/buildLesson';
import { ImportError } from '../../../src/domain/ImportError';

/** Returns `{lesson}` or `{errorCode, errorDetail}` as JSON. */
export function buildLessonJson(sourceJson) {
  try {
    const steps = buildLesson(JSON.parse(sourceJson));
    let step = steps.next();
    for (; !step.done; step = steps.next()) globalThis.reportProgress(step.value);
    return JSON.stringify({ lesson: step.value });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return JSON.stringify({ errorCode: error.errorCode, errorDetail: error.message });
  }
}
