// Mounts the routes only for someone with a role, so that no route needs a guard of its own.
import { useEffect } from 'react';
import { ErrorState, LoadingState, Screen } from '../../components/kit/index.js';
import { HolderContext } from '../../contexts/HolderContext.js';
import { shellWords } from '../../locales/shell.js';
import { reloadIfItComesBack } from '../../services/device/appCopy';
import { loadDecoder } from '../../services/device/camera';
import { resumeSession, useSession } from '../../stores/sessionStore.js';
import { loadWorkingCode } from '../../stores/workingCode';
import { Holder } from '../sharing/Holder.js';
import { IdleLock } from '../sharing/IdleLock.js';
import { Locked } from '../sharing/Locked.js';
import { NoRole } from '../signIn/NoRole.js';
import { SignIn } from '../signIn/SignIn.js';
import { Routes, usePlaceOfLastTurn } from './Routes.js';

const HOLDER = <Holder />;

function Opening({ fault, shared }) {
  // The server may have a new release by now, which lacks this one's files.
  const retry = async () => (fault.notArrived && (await reloadIfItComesBack())) || resumeSession();
  return (
    <Screen footer={fault && shared && HOLDER}>
      {fault ? (
        <ErrorState title={shellWords.cannotOpen} error={fault} onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function Gate() {
  const { ready, fault, user, shift, shared } = useSession();
  const lastTurn = usePlaceOfLastTurn();

  // These arrive while someone signs in, and a failure is shown when they are asked for again.
  const started = ready || Boolean(user);
  useEffect(() => {
    if (!started) return;
    loadWorkingCode().catch(() => {});
    loadDecoder();
  }, [started]);

  if (ready && !user) return shared ? <Locked /> : <SignIn />;
  return (
    <HolderContext value={shared ? HOLDER : null}>
      {shift && <Routes key={user.id} lastTurn={lastTurn} />}
      {!shift && (ready && !user.role ? <NoRole /> : <Opening {...{ fault, shared }} />)}
      {shared && user ? <IdleLock /> : null}
    </HolderContext>
  );
}
