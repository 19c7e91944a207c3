export * from './colors';
export * from './haptics';
export * from './layout';
export * from './motion';
export * from './typography';
