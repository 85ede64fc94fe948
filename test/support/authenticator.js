// A passkey in software, which signs what a phone's authenticator would.
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const [PRESENT, VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];
const text = (bytes) => Buffer.from(bytes).toString('base64url');
const sha256 = (data) => hash('sha256', data, 'buffer');
const cbor = (entries) => isoCBOR.encode(new Map(entries));

/** Its counter stays at zero, as a synced passkey's does, so only the challenge stops a replay. */
export function makeAuthenticator(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const clientData = (type, { challenge }, origin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const answer = (response) => ({ id: text(id), rawId: text(id), type: 'public-key', response });

  return {
    create(options, { origin = usualOrigin, fmt = 'none', statement = [] } = {}) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const point = [x, y].map((part, n) => [-2 - n, Buffer.from(part, 'base64url')]);
      const authData = Buffer.concat([
        header(options.rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        cbor([[1, 2], [3, -7], [-1, 1], ...point]),
      ]);
      const attestation = Object.entries({ fmt, attStmt: new Map(statement), authData });
      return answer({
        clientDataJSON: text(clientData('webauthn.create', options, origin)),
        attestationObject: text(cbor(attestation)),
      });
    },

    get(options, { origin = usualOrigin, unlocked = true } = {}) {
      const authData = header(options.rpId, PRESENT | (unlocked ? VERIFIED : 0));
      const client = clientData('webauthn.get', options, origin);
      return answer({
        clientDataJSON: text(client),
        authenticatorData: text(authData),
        signature: text(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey)),
      });
    },
  };
}
