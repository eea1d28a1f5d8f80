export type PaymentsRoutes = { PaymentMethods: undefined };
