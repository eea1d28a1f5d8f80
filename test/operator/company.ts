/** Who the stand-in says it is, and what it has agreed with its partner. */
export const COMPANY = {
  id: 'lindauto',
  name: 'Lindauto',
  // From the range that is kept free for films.
  phone: '+49 30 23125 400',
  website: 'https://lindauto.example',
  audience: 'https://api.lindauto.example',
  keySafePin: '48#2193',
  freeCancelHours: 2,
  lateCancelPercent: 50,
};

export interface OperatorCustomer {
  id: string;
  email: string;
  password: string;
}

export interface Partner {
  id: string;
  clientSecret: string;
  apiKey: string;
  redirectUri: string;
}
