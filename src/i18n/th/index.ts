export * from './accounts';
export * from './assignments';
export * from './classes';
export * from './common';
export * from './files';
export * from './home';
export * from './organisations';
