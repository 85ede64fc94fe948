// Which domain passkeys belong to, and which apps may use them.
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';

/** Browsers allow passkeys only on HTTPS under a name, or on localhost. Otherwise this is null. */
export function relyingParty({ server, socket }) {
  const { publicUrl, iosAppIds, androidFingerprints, port, tls } = server.settings;
  const local = `${tls ? 'https' : 'http'}://localhost:${socket.localPort ?? port}`;
  const shopName = socket.encrypted && server.network?.origin();
  const { origin, protocol, hostname } = new URL(shopName || (publicUrl ?? local));
  const isName = !/^[\d.]+$|^\[/.test(hostname);
  if (hostname !== 'localhost' && !(protocol === 'https:' && isName)) return null;
  const androidOrigins = androidFingerprints.map(
    (print) =>
      `android:apk-key-hash:${Buffer.from(print.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    id: hostname,
    origins: [origin, ...androidOrigins],
    // Apple and Google check an app's claim over the internet, where a .local name is not.
    ios: !shopName && iosAppIds.length > 0,
    android: !shopName && androidOrigins.length > 0,
  };
}

export function requireRelyingParty(request) {
  const party = relyingParty(request);
  if (!party) throw new Refusal(422, 'no_passkeys', accountWords.noPasskeys);
  return party;
}

export const appleAssociation = ({ iosAppIds }) => ({ webcredentials: { apps: iosAppIds } });

export const androidAssociation = ({ androidPackage, androidFingerprints }) =>
  androidPackage
    ? [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: androidPackage,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ]
    : [];
