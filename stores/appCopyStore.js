// How the web app stands on this device: its copy, a waiting update, and its storage.
import { create } from 'zustand';
import * as appCopy from '../services/device/appCopy';
import { watchInstallOffer } from '../services/device/homeScreen';

// `kept` and `storageProtected` are null until the browser has answered.
export const useAppCopy = create(() => ({
  kept: null,
  updateReady: false,
  fetching: false,
  storageProtected: null,
  install: null,
}));

const { getState, setState } = useAppCopy;

watchInstallOffer((install) => setState({ install }));

export async function lookForUpdate() {
  if (getState().fetching) return;
  setState({ fetching: true });
  // Read first, since a dead Wi-Fi keeps the fetch waiting.
  setState(await appCopy.readCopy());
  await appCopy.fetchRelease();
  setState({ ...(await appCopy.readCopy()), fetching: false });
}

export const protectStorage = async () =>
  setState({ storageProtected: await appCopy.protectStorage() });
