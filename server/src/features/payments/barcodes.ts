import { createPrivateKey, createPublicKey } from 'node:crypto';
import { paymentsApi, type ResponseOf } from '@halto/contract';
import { SignJWT } from 'jose';
import type { Secrets } from '../../secrets';

/** What an inspector's reader learns. None of it names the rider. */
export interface BarcodeContent {
  number: string;
  productCode: string;
  passengers: number;
  /** Left out when it holds in every zone. */
  zones?: string[];
  validFrom: Date;
  validUntil: Date;
}

export interface Barcodes {
  publicKeys: ResponseOf<typeof paymentsApi.barcodeKeys>;
  sign(content: BarcodeContent): Promise<string>;
}

const ALGORITHM = 'EdDSA';
// What precedes the 32 bytes of an Ed25519 key in PKCS #8 (RFC 8410).
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function createBarcodes(secrets: Secrets): Barcodes {
  const key = Buffer.concat([PKCS8_PREFIX, secrets.key('barcode')]);
  const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  const publicKey = createPublicKey(privateKey).export({ format: 'jwk' });

  return {
    publicKeys: paymentsApi.barcodeKeys.response.parse({
      keys: [{ ...publicKey, alg: ALGORITHM }],
    }),

    sign: ({ number, productCode, passengers, zones, validFrom, validUntil }) =>
      new SignJWT({ product: productCode, passengers, zones })
        .setProtectedHeader({ alg: ALGORITHM })
        .setJti(number)
        .setNotBefore(validFrom)
        .setExpirationTime(validUntil)
        .sign(privateKey),
  };
}
