// The lists that Setup shows, in order. A new one needs only its line here.
//
// entity, title, icon
// detail(record)  the row's second line
// badge(record)   props of a Badge, or nothing
// form            more props for RecordForm, such as fields, fieldProps, above and below
import { formWords } from '../../locales/form.js';
import { setupWords } from '../../locales/setup.js';
import { gaugeList } from '../dimensions/gaugeList.js';
import { furnaceList, procedureList } from '../heat/setupLists.js';
import { wpsForm, wpsSummary } from './wpsList.js';

const list = (entity, icon, rest) => ({ entity, icon, title: setupWords.lists[entity], ...rest });

export const SETUP_LISTS = [
  list('machine', 'flash-outline'),
  list('welder', 'flame-outline', { detail: (welder) => welder.qualificationCode }),
  list('wps', 'reader-outline', { detail: wpsSummary, form: wpsForm }),
  list('gauge', 'speedometer-outline', gaugeList),
  list('checklistTemplate', 'checkbox-outline', {
    detail: ({ items }) => formWords.items(items.length),
  }),
  list('furnace', 'cube-outline', furnaceList),
  list('heatProcedure', 'thermometer-outline', procedureList),
];

export const setupListOf = (entity) => SETUP_LISTS.find((each) => each.entity === entity);
