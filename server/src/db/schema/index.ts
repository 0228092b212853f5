export * from './accounts';
export * from './menus';
export * from './notices';
export * from './orders';
export * from './reservations';
export * from './venues';
export * from './wallet';
