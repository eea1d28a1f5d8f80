export * from './accountPreferences';
export * from './favourites';
export * from './rules';
