// The taps that put the app on this phone's home screen.
import { Row } from '../../components/kit/index.js';
import { installWords as words } from '../../locales/homeScreen.js';
import { PHONE_IN_BROWSER } from '../../services/device/homeScreen';

export const installSteps = () =>
  words.steps[PHONE_IN_BROWSER].map(([icon, title, detail], n) => (
    <Row key={icon} icon={icon} title={`${n + 1}. ${title}`} detail={detail} />
  ));
