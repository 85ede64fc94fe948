// An Expo config plugin. An Android app ignores a root that its user installed, unless it says
// otherwise. This one says so for .local names only, which is where the shop's own server is.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'shop_trust';
// This file overrides the manifest's word on plain HTTP, which a debug build needs to reach Metro.
const ALLOWS_PLAIN_HTTP = { main: false, debug: true, debugOptimized: true };

const trustFile = (allowsPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}" />
  <domain-config>
    <domain includeSubdomains="true">local</domain>
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </domain-config>
</network-security-config>
`;

async function writeTrustFiles(step) {
  for (const [build, allowsPlainHttp] of Object.entries(ALLOWS_PLAIN_HTTP)) {
    const folder = path.join(step.modRequest.platformProjectRoot, 'app/src', build, 'res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, `${RESOURCE}.xml`), trustFile(allowsPlainHttp));
  }
  return step;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeTrustFiles]), (step) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(step.modResults).$;
    application['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return step;
  });
