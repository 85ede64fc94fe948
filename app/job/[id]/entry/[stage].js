export { EntryFormScreen as default } from '../../../../screens/stage/EntryFormScreen.js';
