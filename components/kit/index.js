// The UI kit that screens are built from.
export { usePalette } from '../../contexts/LookContext.js';
export {
  askForNote,
  askUntilDone,
  askToChoose,
  askToConfirm,
  openSheet,
  showToast,
} from '../../stores/promptStore.js';
export { useBottomClearance } from '../../contexts/TabBarContext.js';
export { useHaptics } from '../../hooks/useHaptics.js';
export { Badge } from './Badge.js';
export { Button, IconButton } from './Button.js';
export { Card, Inline } from './Card.js';
export { ChoiceField, Segments } from './ChoiceField.js';
export { Field, FieldMessage } from './Field.js';
export { Figure } from './Figure.js';
export { goBack } from './Header.js';
export { Icon, IconDisc } from './Icon.js';
export { Notice } from './Notice.js';
export { edged, filled, styleBy } from './painted.js';
export { Pills } from './Pills.js';
export { ReachBanner } from './ReachBanner.js';
export { Group, Row, SectionTitle, TickRow, ToggleRow } from './Rows.js';
export { LIST_PROPS, Screen } from './Screen.js';
export { EmptyState, ErrorNotice, ErrorState, LoadingState, ProgressBar } from './States.js';
export { LoadingScreen, LockedScreen } from './StateScreens.js';
export { Tap } from './Tap.js';
export { SearchField, TextField } from './TextField.js';
export { Toast, ToastPlace } from './Toast.js';
export { GrowthLimit, Type } from './Type.js';
export { DayField, InstantField } from './WhenField.js';
