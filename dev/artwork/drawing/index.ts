export * from './colour';
export * from './gradients';
export * from './moods';
export * from './random';
export * from './svg';
