// Hands on the clipboard's text, or says that there is none.
import { getStringAsync } from 'expo-clipboard';
import { kitWords } from '../../locales/kit.js';
import { showToast } from '../kit/index.js';

export async function pasteInto(setText) {
  const text = await getStringAsync().catch(() => '');
  if (text) setText(text);
  else showToast(kitWords.noClipboard, { tone: 'warning' });
}
