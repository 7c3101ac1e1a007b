export const LEVELS = ['easy', 'medium', 'pro'];

export const LEVEL_NAMES = { easy: 'Easy', medium: 'Medium', pro: 'Pro' };
