import { Inject, Injectable } from '@nestjs/common';
import { MINUTE_MS, type NewPasskey, type PasskeyProof, shifted } from '@reforco/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject } from '@simplewebauthn/server/helpers';
import { eq, lt } from 'drizzle-orm';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { Sweeper } from '../../platform/jobs/sweeper';
import { SETTINGS, type Settings } from '../../platform/settings';
import type { UserRow } from '../users/users.tables';
import { passkeyChallenges, type PasskeyRow } from './auth.tables';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** Password managers by the AAGUID that each puts in its passkeys. */
const managerNames: Record<string, string | undefined> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'iCloud',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
};

type VerifiedPasskey = Pick<PasskeyRow, 'credentialId' | 'publicKey' | 'counter' | 'name'>;

function androidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

function refuse(): never {
  throw new Refusal('passkey_refused');
}

/** No maker's certificate is asked for. Checking one would fetch whatever address it names. */
async function requireUncertified(attestationObject: string): Promise<void> {
  const attestation = decodeAttestationObject(Buffer.from(attestationObject, 'base64url'));
  const selfSigned = attestation.get('fmt') === 'packed' && !attestation.get('attStmt').get('x5c');
  if (attestation.get('fmt') !== 'none' && !selfSigned) refuse();
}

/** WebAuthn's two ceremonies: each hands out a challenge, and takes one signed answer to it. */
@Injectable()
export class PasskeyCeremonies {
  private readonly domain: string;
  private readonly origins: string[];

  constructor(
    private readonly db: Database,
    @Inject(SETTINGS) settings: Settings,
    sweeper: Sweeper,
  ) {
    const { hostname, origin } = new URL(settings.PUBLIC_URL);
    this.domain = hostname;
    this.origins = [
      origin,
      ...settings.WEB_ORIGINS,
      ...settings.ANDROID_CERT_SHA256.map(androidOrigin),
    ];
    sweeper.add('forget expired passkey challenges', () =>
      db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, new Date())),
    );
  }

  async startAdding(user: UserRow, held: PasskeyRow[]): Promise<Answer<'startAddingPasskey'>> {
    const options = await generateRegistrationOptions({
      rpID: this.domain,
      rpName: 'Reforço',
      userID: Buffer.from(user.id),
      userName: user.email ?? user.id,
      userDisplayName: user.displayName ?? undefined,
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
      // A passkey signs in alone, with no address typed, so it must name its user and check them.
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return { options, challengeId: await this.issue(options.challenge, user.id) };
  }

  async finishAdding(
    tx: Transaction,
    userId: string,
    { challengeId, response }: NewPasskey,
  ): Promise<VerifiedPasskey> {
    await requireUncertified(response.response.attestationObject).catch(refuse);
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...response, clientExtensionResults: {} },
      expectedChallenge: await this.redeem(tx, challengeId, userId),
      expectedOrigin: this.origins,
      expectedRPID: this.domain,
    }).catch(refuse);
    const { credential, aaguid } = registrationInfo ?? refuse();
    if (credential.id !== response.id) refuse();
    return {
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString('base64url'),
      counter: credential.counter,
      name: managerNames[aaguid] ?? null,
    };
  }

  async startSignIn(): Promise<Answer<'startPasskeySignIn'>> {
    const options = await generateAuthenticationOptions({
      rpID: this.domain,
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    return { options, challengeId: await this.issue(options.challenge, null) };
  }

  /** Gives the passkey's new signature count. */
  async finishSignIn(
    tx: Transaction,
    { credentialId, publicKey, counter }: PasskeyRow,
    { challengeId, response }: PasskeyProof,
  ): Promise<number> {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: { ...response, clientExtensionResults: {} },
      credential: { id: credentialId, publicKey: Buffer.from(publicKey, 'base64url'), counter },
      expectedChallenge: await this.redeem(tx, challengeId, null),
      expectedOrigin: this.origins,
      expectedRPID: this.domain,
    }).catch(refuse);
    return verified ? authenticationInfo.newCounter : refuse();
  }

  private async issue(challenge: string, userId: string | null): Promise<string> {
    const { id } = await this.db
      .insert(passkeyChallenges)
      .values({ challenge, userId, expiresAt: shifted(new Date(), CHALLENGE_LIFETIME_MS) })
      .returning()
      .then(onlyRow);
    return id;
  }

  private async redeem(tx: Transaction, id: string, userId: string | null): Promise<string> {
    const [issued] = await tx
      .delete(passkeyChallenges)
      .where(eq(passkeyChallenges.id, id))
      .returning();
    return issued?.userId === userId && issued.expiresAt > new Date() ? issued.challenge : refuse();
  }
}
