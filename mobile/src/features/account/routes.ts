export type AccountRoutes = { SignIn: undefined; Account: undefined };
