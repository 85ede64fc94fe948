// A heat treatment's verdict and findings, in an inspector's words.
const CHARTED = 'read from the paper chart';
const where = (f) => (f.channel ? `${f.channel} from ${f.from} to ${f.at}` : CHARTED);

export const verdictWords = {
  verdicts: {
    pass: 'Passed',
    fail: 'Failed',
    unverified: 'Not verified',
    running: 'Running',
    aborted: 'Aborted',
    unfinished: 'Unfinished',
  },
  soak: (f) => `Soak ${f.soak} min of ${f.required} required`,
  causes: {
    late: (f) => `${f.channel} reached ${f.low} at ${f.at}`,
    entered: (f) => `${f.channel} was first read in the band at ${f.at}`,
    left: (f) => `${f.channel} left the band at ${f.at}, reading ${f.reading}`,
    stopped: (f) => `${f.channel} has no reading that counts after ${f.at}`,
    cold: (f) => `${f.channel} never reached ${f.low}. Its highest reading was ${f.reading}`,
    silent: (f) => `${f.channel} has no readings`,
    apart: () => 'no two readings in a row had every thermocouple in the band',
    chart: () => CHARTED,
    chart_room: () => "the cycle's times and readings leave no room for the chart's soak",
    chart_cold: (f) => `the chart shows ${f.reading}, below ${f.low}`,
  },
  findings: {
    over_temperature: (f) =>
      f.channel
        ? `Too hot: ${f.channel} read ${f.reading} at ${f.at}, limit ${f.high}`
        : `Too hot: the chart shows ${f.reading}, limit ${f.high}`,
    heating_rate: (f) => `Heated at ${f.step}/h, limit ${f.limit}: ${where(f)}`,
    cooling_rate: (f) => `Cooled at ${f.step}/h, limit ${f.limit}: ${where(f)}`,
    spread: (f) =>
      `Spread ${f.step}, limit ${f.limit}: ${f.channel ? `${f.channel} was the hottest at ${f.at}` : CHARTED}`,
    soak_outside: (f) =>
      `The soak from ${f.from} to ${f.at} is not within this cycle's start and end. Correct the times, or strike out the readings`,
    no_readings: (f) =>
      (f.allLeftOut && 'Every thermocouple is left out, so nothing verifies the soak') ||
      (f.allOutside && 'No reading lies within the cycle’s times') ||
      'Recorded, but there are no readings to verify it',
    soak_gap: (f) =>
      `Soak ${f.soak} min of ${f.required} required: the rest lies between readings over ${f.maxGap} min apart`,
    starts_hot: (f) =>
      `The readings begin with ${f.channel} at ${f.reading}, so heating from ${f.cold} is not shown`,
    ends_hot: (f) =>
      `The readings end with ${f.channel} at ${f.reading}, so cooling to ${f.cold} is not shown`,
    rate_gap: (f) =>
      `${f.channel} has no reading from ${f.from} to ${f.at}, so its rate is not shown. The longest gap allowed is ${f.maxGap} min`,
    steep_crossing: (f) =>
      f.jump
        ? `${f.channel} moved ${f.jump} from ${f.from} to ${f.at}. That is too brief to give a rate, but more than the ${f.allowed} allowed in ${f.window} min`
        : `${f.channel} crossed ${f.control} at ${f.step}/h from ${f.from} to ${f.at}, with no reading between to show its rate above that`,
    never_together: () =>
      'The thermocouples were never all read at one time, so the spread is not shown',
    spread_apart: (f) =>
      `${f.channel} at ${f.at} is ${f.step} from ${f.other}’s readings before and after, limit ${f.limit}. They were not read together, so the spread is not shown`,
    chart_limits: (f) =>
      f.missing
        ? `Not read from the chart: ${f.missing.join(', ')}`
        : 'Not every rate and spread was read from the chart',
  },
  duration: (hours, minutes) =>
    hours ? `${hours} h${minutes ? ` ${minutes} min` : ''}` : `${minutes} min`,
};
