// The tabs in order, with an Ionicon and, for iOS, a system symbol.
export const TABS = [
  { name: 'index', icon: 'scan-outline', symbol: 'qrcode.viewfinder' },
  { name: 'jobs', icon: 'albums-outline', symbol: 'list.bullet.rectangle' },
  { name: 'profile', icon: 'person-circle-outline', symbol: 'person.crop.circle' },
  { name: 'setup', icon: 'construct-outline', symbol: 'wrench.and.screwdriver', supervisors: true },
];
