/** The colour token of each result of `gradeAccuracy`. */
export const GRADE_COLORS = { good: 'success', fair: 'accentFill', weak: 'danger' };
