export type DeletionRoutes = { DeleteAccount: undefined; Privacy: undefined };
