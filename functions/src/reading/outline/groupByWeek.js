import { groupBy, splitBefore } from '../arrays.js';
import { getWeekNumber, hasPrescription, isDayLabel, isWeekLabel } from './labels.js';

const PHASE_LABEL = /^(?:phase|block|cycle|month|meso|wave)/i;

const getWeekKey = (heading) => getWeekNumber(heading.text) ?? heading.text.toLowerCase();
const isDayHeading = (line) => isDayLabel(line.text);

/** Returns where the headings and notes that introduce the next table start within `lines`. */
function findLeadInStart(lines) {
  const tailStart = lines.findLastIndex((line) => hasPrescription(line.text)) + 1;
  const dayOffset = lines.slice(tailStart).findIndex(isDayHeading);
  return dayOffset >= 0 ? tailStart + dayOffset : Math.max(tailStart, lines.length - 1);
}

/** A pass is one run through the weeks; the next starts where the first week appears again. */
function splitIntoPasses(preamble, weekLines) {
  const sections = splitBefore(weekLines, (line) => isWeekLabel(line.text)).map(
    ([heading, ...body]) => ({ key: getWeekKey(heading), heading, body }),
  );
  const runs = splitBefore(
    sections,
    ({ key }, index, run) => key === run[0].key && key !== sections[index - 1].key,
  );
  return runs.map((run, index) => {
    const precedingLines = index === 0 ? preamble : runs[index - 1].at(-1).body;
    const ownTexts = new Set(index === 0 ? [] : runs[index - 1][0].body.map(({ text }) => text));
    const leadIn = precedingLines
      .slice(findLeadInStart(precedingLines))
      .filter((line) => !ownTexts.has(line.text));
    const dayHeadings = run[0].body.filter(isDayHeading);
    const startsWithDay = dayHeadings.includes(run[0].body[0]);
    const isPhase = leadIn.some((line) => PHASE_LABEL.test(line.text));
    const namesDay = leadIn.some(isDayHeading) || (runs.length > 1 && dayHeadings.length === 0);
    return {
      sections: run,
      dayHeadings,
      isPhase,
      leadIn: namesDay && !startsWithDay ? leadIn : [],
    };
  });
}

/** Passes over the same days are phases that each restart at week 1, and must stay apart. */
function coversDistinctDays(passes) {
  const dayTexts = passes.flatMap(({ leadIn, dayHeadings }) => [
    ...new Set([...leadIn.filter(isDayHeading), ...dayHeadings].map((line) => line.text)),
  ]);
  return (
    new Set(dayTexts).size === dayTexts.length && !passes.slice(1).some((pass) => pass.isPhase)
  );
}

/** The sections of a week share one heading, unless each says more, as "Week 1 - Push" does. */
function joinSections(sections) {
  const headings = sections.map((section) => section.heading);
  const [fullestHeading] = headings.toSorted((a, b) => b.text.length - a.text.length);
  const getDetail = ({ text }) => text.replace(/^\D*\d*/, '').toLowerCase();
  return headings.every((heading) => getDetail(fullestHeading).includes(getDetail(heading)))
    ? [fullestHeading, ...sections.flatMap((section) => section.body)]
    : sections.flatMap(({ heading, body }) => [heading, ...body]);
}

/**
 * Reorders a document that runs day by day (Monday: weeks 1-4, Thursday: weeks 1-4) to run week
 * by week, repeating each day's heading in every week. Other documents keep their order.
 */
export function groupLinesByWeek(lines) {
  const firstWeekIndex = lines.findIndex((line) => isWeekLabel(line.text));
  if (firstWeekIndex < 0) return lines;
  const preamble = lines.slice(0, firstWeekIndex);
  const passes = splitIntoPasses(preamble, lines.slice(firstWeekIndex));
  if (!coversDistinctDays(passes)) return lines;

  const leadInLines = new Set(passes.flatMap((pass) => pass.leadIn));
  const omitLeadIns = (someLines) => someLines.filter((line) => !leadInLines.has(line));
  const sections = passes.flatMap(({ sections: run, leadIn }) =>
    run.map((section) => ({ ...section, body: [...leadIn, ...omitLeadIns(section.body)] })),
  );
  const weeks =
    passes.length > 1
      ? [...groupBy(sections, (section) => section.key).values()]
      : splitBefore(sections, ({ key }, index) => key !== sections[index - 1].key);
  return [...omitLeadIns(preamble), ...weeks.flatMap(joinSections)];
}
