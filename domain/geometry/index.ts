export * from './points';
export * from './polygons';
export * from './rooms';
export * from './sharedWalls';
export * from './spans';
