export { ScanTab as default } from '../../screens/scan/ScanTab.js';
