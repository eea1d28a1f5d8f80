export type ChatRoutes = { Chat: undefined };
