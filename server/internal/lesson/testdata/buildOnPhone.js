// Prints what the app's own code builds from the source on stdin.
import { readFileSync } from 'node:fs';
import { buildLesson } from '../../../../src/domain/arrangement/buildLesson';
import { runSteps } from '../../../../src/domain/steps';

console.log(JSON.stringify(runSteps(buildLesson(JSON.parse(readFileSync(0, 'utf8'))))));
