// Setup > Phones: the switch that opens the shop network, and the one code that sets a phone up.
import { useState } from 'react';
import { router } from 'expo-router';
import { CodeToScan } from '../../components/CodeToScan.js';
import {
  askToConfirm,
  Button,
  Card,
  ChoiceField,
  ErrorNotice,
  ErrorState,
  Group,
  LoadingState,
  Notice,
  Screen,
  ToggleRow,
  Type,
} from '../../components/kit/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { phonesWords as words } from '../../locales/serverSetup.js';
import { isOnThisPc } from '../../services/api/serverAddress.js';
import { useSession } from '../../stores/sessionStore.js';
import { usePhones } from './usePhones.js';

const CLOSING = {
  title: words.closeTitle,
  message: words.closeHelp,
  confirmLabel: words.close,
  danger: true,
};

const hostOf = (url) => url.split('/')[2].replace(/:\d+$/, '');
const inRows = (fingerprint) => fingerprint.replaceAll(':', ' ').replace(/(.{23}) /g, '$1\n');

function NetworkSwitch({ phones: { way, locked }, turn }) {
  const { attempt, busy, error } = useAttempt();
  const on = way === 'shop_network';
  const flip = async () => (!on || (await askToConfirm(CLOSING))) && turn(!on);
  return (
    <>
      <Group footnote={locked ?? (on ? undefined : words.offHelp)}>
        <ToggleRow
          icon="wifi-outline"
          title={words.switch}
          detail={words.switchDetail}
          value={on}
          disabled={Boolean(locked || busy)}
          onChange={() => attempt('turn', flip)}
        />
      </Group>
      {error && <ErrorNotice error={error} />}
    </>
  );
}

function SetUpCode({ urls }) {
  const [chosen, setChosen] = useState(null);
  const url = urls.includes(chosen) ? chosen : urls[0];
  return (
    <Card>
      <Type variant="header">{words.scanTitle}</Type>
      <Type>{words.scanHelp}</Type>
      <CodeToScan value={url} label={words.codeOf(url)} />
      <Type variant="label" center selectable>
        {url}
      </Type>
      {urls.length > 1 && (
        <ChoiceField
          label={words.network}
          options={urls.map((value) => ({ value, label: hostOf(value) }))}
          value={url}
          onChange={setChosen}
        />
      )}
      <Type variant="note" tone="muted" center>
        {words.notOpening}
      </Type>
    </Card>
  );
}

function Fact({ title, help, children }) {
  return (
    <Card>
      <Type variant="label">{title}</Type>
      <Type figures selectable>
        {children}
      </Type>
      <Type variant="note" tone="muted">
        {help}
      </Type>
    </Card>
  );
}

function ShopNetwork({ phones, turn }) {
  const { address, setUpUrls, fingerprint, problem } = phones;
  return (
    <>
      <NetworkSwitch phones={phones} turn={turn} />
      {problem ? <Notice tone="danger" message={problem} /> : null}
      {address ? (
        <>
          <SetUpCode urls={setUpUrls} />
          <Fact title={words.fingerprint} help={words.fingerprintHelp}>
            {inRows(fingerprint)}
          </Fact>
          <Fact title={words.address} help={words.addressHelp}>{`${address}/app/`}</Fact>
        </>
      ) : null}
    </>
  );
}

// With the shop's own certificate there is nothing to install, so the code opens the app itself.
function OwnWay({ phones }) {
  const inUse = useSession((session) => session.serverUrl);
  const address = phones.address ?? inUse;
  if (isOnThisPc(address)) return <Notice message={words.noAddress} />;
  return <SetUpCode urls={[`${address}/app/`]} />;
}

export function Phones() {
  const { phones, error, reload, turn } = usePhones();
  const Way = phones?.way === 'own' ? OwnWay : ShopNetwork;
  const footer = phones && phones.way !== 'off' && (
    <Button
      variant="secondary"
      icon="qr-code-outline"
      title={words.invite}
      onPress={() => router.push('/users')}
    />
  );
  return (
    <Screen title={words.title} backTo="/setup" footer={footer}>
      {error && <ErrorState title={words.failed} error={error} onRetry={reload} />}
      {!error && !phones && <LoadingState />}
      {phones && <Way phones={phones} turn={turn} />}
    </Screen>
  );
}
