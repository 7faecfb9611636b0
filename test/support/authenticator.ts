import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { Json } from './client';

const flags = { present: 0x01, verified: 0x04, hasCredential: 0x40 };
const GOOGLE_PASSWORD_MANAGER = 'ea9b8d664d011d213ce4b6b48cb575d4';

const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (entries: [string | number, Json][]) => isoCBOR.encode(new Map(entries));

/** One passkey as a phone holds it, answering the server's options with real signatures. */
export class Authenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly rawId = randomBytes(16);
  readonly id = encoded(this.rawId);
  /** Whether the owner unlocks it with face, finger or PIN. */
  verifiesUser = true;

  constructor(public origin: string) {}

  create({ challengeId, options }: Json) {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const coseKey = cbor([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.header(options.rp.id, flags.hasCredential),
      Buffer.from(GOOGLE_PASSWORD_MANAGER, 'hex'),
      Buffer.of(0, this.rawId.length),
      this.rawId,
      coseKey,
    ]);
    return this.buildProof(challengeId, {
      clientDataJSON: encoded(this.clientData('webauthn.create', options)),
      attestationObject: encoded(
        cbor(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      ),
    });
  }

  get({ challengeId, options }: Json) {
    const clientData = this.clientData('webauthn.get', options);
    const authData = this.header(options.rpId);
    const signed = Buffer.concat([authData, hash('sha256', clientData, 'buffer')]);
    return this.buildProof(challengeId, {
      clientDataJSON: encoded(clientData),
      authenticatorData: encoded(authData),
      signature: encoded(sign('sha256', signed, this.keys.privateKey)),
    });
  }

  private buildProof<Response>(challengeId: string, response: Response) {
    return { challengeId, response: { id: this.id, rawId: this.id, type: 'public-key', response } };
  }

  private clientData(type: string, { challenge }: Json) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  /** The signature count stays at zero, as it does for every synced passkey. */
  private header(domain: string, moreFlags = 0) {
    const allFlags = flags.present | (this.verifiesUser ? flags.verified : 0) | moreFlags;
    return Buffer.concat([hash('sha256', domain, 'buffer'), Buffer.of(allFlags, 0, 0, 0, 0)]);
  }
}
