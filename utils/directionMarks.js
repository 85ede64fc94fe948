// One of these unseen marks can turn J-1002 into J-2001, and reverse the app's own words after it.
// Hebrew and Arabic run from right to left without them.
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

export const withoutDirectionMarks = (text) => text.replace(DIRECTION_MARKS, '');
