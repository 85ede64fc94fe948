// A job's label on screen, to scale. Another phone can scan it from here.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Type } from '../../components/kit/index.js';
import { CODE_LEVEL, LABEL } from '../../constants/label.js';
import { CARD_SHADOW, GUTTER, RADIUS } from '../../constants/measures.js';
import { labelWords as words } from '../../locales/labels.js';
import { showDay } from '../../utils/dates.js';
import { fitDetails, fitJobNumber } from '../../utils/fitText.js';

const WIDEST = 520;
// The share of a code's square that is quiet zone, on each side.
const QUIET = 0.09;

export function LabelPreview({ job }) {
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * GUTTER);
  const mm = width / LABEL.widthMm;
  const { number, details, codeMm, codeTopMm, codeLeftsMm } = LABEL;
  const box = ({ top, width: across }) => ({ top: top * mm, width: across * mm });
  // A label is paper: black on white, and the same size whatever the phone's text size.
  const ink = (sizeMm, leading) => ({
    color: '#000000',
    center: true,
    allowFontScaling: false,
    style: { fontSize: sizeMm * mm, lineHeight: sizeMm * mm * leading },
  });
  const { size, part, details: lines } = fitDetails(job, details);
  const small = ink(size, details.leading);
  const named = { accessible: true, role: 'img', 'aria-label': words.codeOf(job.jobNumber) };
  const square = { top: codeTopMm * mm, padding: QUIET * codeMm * mm };

  return (
    <View style={[styles.paper, { width, height: LABEL.heightMm * mm }]}>
      <View style={[styles.placed, styles.middle, box(number), { height: number.height * mm }]}>
        <Type variant="heading" {...ink(fitJobNumber(job.jobNumber, number), 1.1)}>
          {job.jobNumber}
        </Type>
      </View>
      {codeLeftsMm.map((left, n) => (
        <View
          key={left}
          {...(n === 0 && named)}
          style={[styles.placed, square, { left: left * mm }]}
        >
          <QRCode value={job.qrPayload} ecl={CODE_LEVEL} size={(1 - 2 * QUIET) * codeMm * mm} />
        </View>
      ))}
      <View style={[styles.placed, box(details), { gap: mm }]}>
        <Type variant="label" {...small}>
          {part.join('\n')}
        </Type>
        {lines.length > 0 && <Type {...small}>{lines.join('\n')}</Type>}
        {job.dueDate ? <Type {...small}>{words.due(showDay(job.dueDate))}</Type> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: '#FFFFFF',
    boxShadow: `${CARD_SHADOW}, 0 0 0 1px rgba(0, 0, 0, 0.1)`,
  },
  placed: { position: 'absolute' },
  middle: { justifyContent: 'center' },
});
