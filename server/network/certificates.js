// The shop's certificates: a root that phones trust, a narrow issuer under it, and the server's own.
import 'reflect-metadata';
import { createPrivateKey, KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { accountWords } from '../../locales/accounts.js';
import { isPrivate, PRIVATE_RANGES } from './addresses.js';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY = 86_400_000;
// Fixed, since they can never be signed again and the PC's clock may be wrong on the day.
const AUTHORITY_LIFE = { notBefore: new Date('2020-01-01'), notAfter: new Date('2099-12-31') };
// Apple refuses more than 825 days. The days before are for a phone whose clock is behind.
const [DAYS_BEFORE, DAYS_AFTER] = [30, 365];

const { keyCertSign, cRLSign, digitalSignature } = x509.KeyUsageFlags;
const newKeys = () => webcrypto.subtle.generateKey(P256, true, ['sign', 'verify']);
const keyAsPem = (key) => KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' });
const forServersOnly = () => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

const mayIssue = (levelsBelow) => [
  new x509.BasicConstraintsExtension(true, levelsBelow, true),
  new x509.KeyUsagesExtension(keyCertSign | cRLSign, true),
];

function limitedTo(name) {
  const bases = [
    { dNSName: name },
    ...PRIVATE_RANGES.map((range) => ({ iPAddress: range.join('/') })),
  ];
  const permittedSubtrees = new asn.GeneralSubtrees(
    bases.map((base) => new asn.GeneralSubtree({ base: new asn.GeneralName(base) })),
  );
  const limits = AsnConvert.serialize(new asn.NameConstraints({ permittedSubtrees }));
  return new x509.Extension(asn.id_ce_nameConstraints, true, limits);
}

async function certify(holder, signer, life, extensions) {
  const certificate = await x509.X509CertificateGenerator.create({
    ...life,
    subject: holder.subject,
    publicKey: holder.publicKey,
    issuer: signer.subject,
    signingKey: signer.privateKey,
    signingAlgorithm: P256,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(holder.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(signer.publicKey),
    ],
  });
  return `${certificate.toString('pem')}\n`;
}

/** What a phone calls the root in its settings. */
export const rootTitle = (name) => `${accountWords.productName} ${name}`;

/**
 * Chrome on Android ignores limits on a root that a user added. So the limits are on the issuer,
 * and the root's key, which could sign anything, ends with this call.
 */
export async function makeAuthority(name) {
  const root = { subject: `CN=${rootTitle(name)}`, ...(await newKeys()) };
  const issuer = { subject: `CN=${rootTitle(name)} issuer`, ...(await newKeys()) };
  const limits = [...mayIssue(0), forServersOnly(), limitedTo(name)];
  return {
    root: await certify(root, root, AUTHORITY_LIFE, mayIssue(1)),
    issuer: await certify(issuer, root, AUTHORITY_LIFE, limits),
    issuerKey: keyAsPem(issuer.privateKey),
  };
}

/** { cert, key } for a server under this name, at one of the PC's addresses. */
export async function makeServerCertificate({ name, issuer, issuerKey }, address) {
  const { subjectName: subject, publicKey } = new x509.X509Certificate(issuer);
  const secret = createPrivateKey(issuerKey).export({ type: 'pkcs8', format: 'der' });
  const privateKey = await webcrypto.subtle.importKey('pkcs8', secret, P256, false, ['sign']);
  const server = { subject: `CN=${name}`, ...(await newKeys()) };
  const life = {
    notBefore: new Date(Date.now() - DAYS_BEFORE * DAY),
    notAfter: new Date(Date.now() + DAYS_AFTER * DAY),
  };
  // One address outside the issuer's limits would spoil the whole certificate.
  const addresses = [address].filter(isPrivate).map((value) => ({ type: 'ip', value }));
  const own = await certify(server, { subject, publicKey, privateKey }, life, [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(digitalSignature, true),
    forServersOnly(),
    new x509.SubjectAlternativeNameExtension([{ type: 'dns', value: name }, ...addresses]),
  ]);
  return { cert: own + issuer, key: keyAsPem(server.privateKey) };
}

export const fingerprintOf = (pem) => new X509Certificate(pem).fingerprint256;

export const expiryOf = (pem) => new Date(new X509Certificate(pem).validTo);
