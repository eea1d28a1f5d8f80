export type MapRoutes = { Map: undefined };
