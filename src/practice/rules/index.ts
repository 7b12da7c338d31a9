export * from './draw';
export * from './levels';
export * from './mistakes';
export * from './queue';
export * from './results';
export * from './score';
export * from './tasks';
export * from './unlocking';
