// The lists that Setup shows, in order. A new one needs only its line here.
//
// entity, title, icon
// detail(record)  the row's second line
// badge(record)   props of a Badge, or nothing
// form            more props for RecordForm, such as fields, fieldProps, above and below
// edit(record)    more again, for the form of that record
import { hasLapsed } from '../../domain/qualification.js';
import { entityNames } from '../../locales/fields.js';
import { formWords } from '../../locales/form.js';
import { setupWords } from '../../locales/setup.js';
import { dueWords } from '../../locales/traceability.js';
import { dayOf, showDay } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { gaugeList } from '../dimensions/gaugeList.js';
import { furnaceList, procedureList } from '../heat/setupLists.js';
import { consumableList } from './consumableList.js';
import { wpsForm, wpsSummary } from './wpsList.js';

const list = (entity, icon, rest) => ({ entity, icon, title: setupWords.lists[entity], ...rest });

const welderList = {
  detail: ({ qualificationCode, qualifiedUntil }) =>
    [qualificationCode, qualifiedUntil && dueWords.qualified(showDay(qualifiedUntil))]
      .filter(Boolean)
      .join(' · '),
  badge: ({ qualifiedUntil }) =>
    hasLapsed(qualifiedUntil, dayOf(shopNow())) && {
      label: dueWords.lapsed,
      tone: 'danger',
      icon: 'warning',
    },
};

// One record, so it has a form and no list.
export const SHOP = list('shop', 'business-outline', {
  title: entityNames.shop,
  form: { title: entityNames.shop, backTo: '/setup' },
});

export const SETUP_LISTS = [
  list('machine', 'flash-outline'),
  list('welder', 'flame-outline', welderList),
  list('consumable', 'disc-outline', consumableList),
  list('wps', 'reader-outline', { detail: wpsSummary, form: wpsForm }),
  list('gauge', 'speedometer-outline', gaugeList),
  list('checklistTemplate', 'checkbox-outline', {
    detail: ({ items }) => formWords.items(items.length),
  }),
  list('furnace', 'cube-outline', furnaceList),
  list('heatProcedure', 'thermometer-outline', procedureList),
];

export const setupListOf = (entity) => SETUP_LISTS.find((each) => each.entity === entity);
