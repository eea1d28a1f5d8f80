export type PreferencesRoutes = { Preferences: undefined };
