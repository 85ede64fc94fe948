// A person's invitation: a QR code for Sign-in to scan, and the same code to type.
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { CodeToScan } from '../../components/CodeToScan.js';
import { Notice, openSheet, showToast, Type } from '../../components/kit/index.js';
import { signInNameOf } from '../../domain/account.js';
import { invitationText } from '../../domain/invitation.js';
import { kitWords } from '../../locales/kit.js';
import { phonesWords } from '../../locales/serverSetup.js';
import { userWords as words } from '../../locales/setup.js';
import { isOnThisPc } from '../../services/api/serverAddress.js';
import { useSession } from '../../stores/sessionStore.js';
import { showTime } from '../../utils/dates.js';

function Invitation({ name, address, email, code, close }) {
  function toPhones() {
    close();
    router.push('/phones');
  }
  return (
    <>
      {isOnThisPc(address) && (
        <Notice
          tone="warning"
          message={words.phonesShutOut}
          action={{ title: phonesWords.title, onPress: toPhones }}
        />
      )}
      <CodeToScan value={invitationText({ address, email, code })} label={words.codeOf(name)} />
      <Type variant="note" tone="muted" center>
        {words.typeInstead(signInNameOf(email))}
      </Type>
      <Type testID="issued-code" variant="heading" figures center selectable style={styles.code}>
        {code}
      </Type>
    </>
  );
}

export async function invite({ id, name }) {
  const { api, serverUrl } = useSession.getState();
  const issued = await api.post(`/users/${id}/code`).catch((error) => {
    showToast(error.message, { tone: 'danger' });
  });
  // It opens an account, so it is never shown to whoever has taken the phone meanwhile.
  if (!issued || useSession.getState().api !== api) return;
  const address = issued.address ?? serverUrl;
  openSheet({
    title: words.invitationFor(name),
    message: words.invitationHelp(showTime(issued.expiresAt)),
    cancelLabel: kitWords.done,
    render: (close) => <Invitation {...issued} {...{ name, address, close }} />,
  });
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6, marginTop: -8 },
});
