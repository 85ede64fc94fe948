// What a channel's heading says it is: on the part, somewhere else, or no temperature at all.
const anyOf = (...lists) => new RegExp(`(?<![a-z])(?:${lists.join('|')})s?(?![a-z])`);
const plain = (heading) =>
  heading
    .replace(/([a-z])(?=[A-Z][a-z]|[A-Z]{2})/g, '$1 ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(?<=[a-z]{2})(?=temp)/g, ' ');

const OTHER_UNITS =
  '%(?:rh)?|[mkh]?pa|m?bar|psig?|torr|m?v|ma|kwh?|rpm|hz|ppm|[mc]m|ms|kg|lbs?|kn|ohms?|l/min|m3/h|lpm|cfm|scfh|°?[cfk] ?/ ?(?:h|hr|min|s)';
// After a name, a lone letter is a unit only in brackets: "Part A" is not in amperes.
const IN_OTHER_UNIT = new RegExp(
  `%|[([] ?(?:${OTHER_UNITS}|[amswkth]|min) ?[)\\]]|[ _,](?:${OTHER_UNITS})$`,
);
const OTHER_UNIT_ALONE = new RegExp(`^[([]?(?:${OTHER_UNITS})[)\\]]?$`, 'i');
export const isOtherUnit = (cell = '') => OTHER_UNIT_ALONE.test(cell);

const NO_TEMPERATURE = anyOf(
  'out(?:put)?(?= ?\\d*$)|output|op|mv|power|leistung|duty|current|amp|volt(?:age)?|batt(?:ery)?|relay',
  'humidity|rh|pressure|druck|vacuum|draught|draft|flow|o2|oxygen|damper|valve|fan|door|speed|travel',
  'distance|rate|ramp|slope|gradient|alarm|status|quality|validity|state|event|flag|error|segment|step|phase|mode',
  'index|serial|scan|sweep|record|row|count(?:er)?|ms|msec|batch|recipe|remaining|elapsed|time|pulse',
);
const NUMBERING =
  /^(?:#|n|id|(?:(?:sample|line|job|part|load|run|order|cycle|s)\W*)?(?:no|nr|num|number|id|#)|sample|line|seq|point|reading)\.?$/;
const ELSEWHERE = anyOf(
  'furnace|furn|fce|oven|kiln|chamber|retort|muffle|hearth|roof|crown|ofen[a-z]*|horno|forno|four|ugn',
  'air|luft[a-z]*|atmosphere|atm|gas|flue|exhaust|stack|inlet|outlet|return|burner|heater|element|quench|water|oil',
  'zone|z(?=\\d)|zona|control(?:ler)?|ctrl|ctl|regel[a-z]*|over ?-?(?:temp[a-z]*)?|o\\W?t|lim(?:it)?|safety|policeman',
  'set ?-?(?:point|pt|value)?|w?s\\.?p|sv|target|soll[a-z]*|consigne|consigna|prog(?:ram(?:me)?)?|profile',
  'ambiente?|t?amb|room|rt|raum[a-z]*|umgebung[a-z]*|shop|outdoor|dew ?(?:point)?|cabinet|panel|board',
  'cold ?-?(?:junction|junc|jct)|cj[ct]?|rjc?|ref(?:erence)?|junction|internal(?! (?:bore|surface))|int|logger|terminal|spare',
  'spread|delta|diff(?:erence)?|dev(?:iation)?|[dδ]t|offset|band',
);
const DERIVED = anyOf(
  'avg|ave|average|mean|mittel(?:wert)?|max(?:imum)?|min(?:imum)?|highest|lowest',
);
const NUMBERED =
  /(?<![a-z])(?:t\W?c|thermo ?(?:couple|element)|ch(?:an(?:nel)?)?|kanal|probe|sensor|temp[a-z]*|t|ai)\W*_?\d+|#\d+|^\d+(?![.,\d])/g;
const ON_THE_PART = anyOf(
  't\\W?c|thermo ?(?:couple|element)|probe|part|load|job|work(?:piece)?|piece|metal|skin|weld|haz',
  'bauteil|werkstuck|charge|top|bottom|middle|mid|cent(?:re|er)|end|left|right|front|rear|side|core',
  'surface|shell|flange|nozzle|journal|barrel|roll|shaft|neck|hub|bore|body|pipe|oben|unten|mitte',
);

/** 'other' for no temperature, 'elsewhere' for one that is not the part's, 'part', or 'unknown'. */
export function kindOfChannel(heading) {
  const name = plain(heading);
  if (IN_OTHER_UNIT.test(name) || NO_TEMPERATURE.test(name) || NUMBERING.test(name)) return 'other';
  const numbers = name.match(NUMBERED)?.length ?? 0;
  if (ELSEWHERE.test(name) || (/\d ?[-−–] ?(?:tc?|ch) ?\d/.test(name) && numbers > 1))
    return 'elsewhere';
  if (DERIVED.test(name) && !numbers) return 'elsewhere';
  // A controller's own value is the part's only where nothing else is.
  if (/process ?val|\bpv|istwert/.test(name) && !/\btc/.test(name)) return 'unknown';
  return numbers || ON_THE_PART.test(name) ? 'part' : 'unknown';
}

export const isOffThePart = (heading) => ['other', 'elsewhere'].includes(kindOfChannel(heading));
