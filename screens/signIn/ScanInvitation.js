// Signs someone in from the QR code that a supervisor shows them.
import { useCallback, useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { askToConfirm, Screen, useHaptics } from '../../components/kit/index.js';
import { CameraOff } from '../../components/scanner/CameraOff.js';
import { CameraFrame } from '../../components/scanner/CameraFrame.js';
import { SERVER_IS_FIXED } from '../../config/presetServer';
import { GUTTER, RADIUS } from '../../constants/measures.js';
import { readInvitation } from '../../domain/invitation.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useCamera } from '../../hooks/useCamera.js';
import { kitWords } from '../../locales/kit.js';
import { invitationWords as words } from '../../locales/signIn.js';
import { ruleWords } from '../../locales/workflow.js';
import { Unreachable } from '../../services/api/client.js';
import { isSameServer } from '../../services/api/serverAddress.js';
import { chooseServer, signIn, useSession } from '../../stores/sessionStore.js';
import { ReachHelp } from '../homeScreen/ReachHelp.js';

/** False if the person chose not to follow it here. */
async function accept({ address, email, code }) {
  const { serverUrl } = useSession.getState();
  if (!(await isSameServer(serverUrl, address))) {
    const question = serverUrl ? words.otherServer(address, serverUrl) : words.firstServer(address);
    if (!(await askToConfirm(question))) return false;
    // A web app can talk only to the server that it came from.
    if (SERVER_IS_FIXED) return Linking.openURL(`${address}/app/`).then(() => false);
    await chooseServer(address);
  }
  await signIn({ email, code });
  return true;
}

function useInvitationReader() {
  const buzz = useHaptics();
  const [notice, show] = useState(null);
  const read = useRef(null);
  const seen = useRef({ busy: false, texts: new Set() });

  async function follow(invitation) {
    const retry = { label: kitWords.retry, onPress: () => follow(invitation) };
    seen.current.busy = true;
    show({ busy: true });
    try {
      if (await accept(invitation)) return;
      show({ tone: 'neutral', message: words.notFollowed, action: retry });
    } catch (error) {
      buzz('error');
      const away = error instanceof Unreachable || error.message === ruleWords.notOurServer;
      show(
        error.code === 'wrong_code'
          ? { tone: 'danger', message: words.spent, detail: words.spentHelp }
          : {
              tone: 'danger',
              message: error.message,
              action: retry,
              help: away && invitation.address,
            },
      );
    }
    seen.current.busy = false;
  }

  useEffect(() => {
    // Each is tried once, since an old one held in view would use up a new one's guesses.
    read.current = (text) => {
      const { busy, texts } = seen.current;
      if (busy || texts.has(text)) return;
      texts.add(text);
      const invitation = readInvitation(text);
      buzz(invitation ? 'tick' : 'error');
      if (invitation) follow(invitation);
      else show({ tone: 'warning', message: words.notOne, detail: words.where });
    };
  });

  // It never changes, or the browser's camera would start looking afresh at each drawing.
  const onCode = useCallback(({ data }) => read.current(data ?? ''), []);
  return { notice, onCode };
}

export function ScanInvitation({ onBack }) {
  const camera = useCamera();
  const { notice, onCode } = useInvitationReader();
  const { help, ...shown } = notice ?? {};
  useAndroidBack(onBack);
  return (
    <Screen title={words.scan} onBack={onBack} scroll={camera.blocked} contentStyle={styles.page}>
      {camera.blocked ? (
        <CameraOff camera={camera} why={words.cameraWhy} />
      ) : (
        <CameraFrame
          camera={camera}
          reader={{ notice: shown, onCode }}
          hint={shown.busy ? words.signingIn : words.hint}
          style={styles.frame}
        />
      )}
      {help ? <ReachHelp serverUrl={help} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: GUTTER },
  frame: { borderRadius: RADIUS.card },
});
