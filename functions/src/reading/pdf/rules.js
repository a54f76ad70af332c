import { OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { splitBefore } from '../arrays.js';

// A rule is a straight border: `{ position, start, end }`. A horizontal rule lies at y =
// `position` and runs from x = `start` to `end`; a vertical rule has the axes swapped.

const MAX_RULE_THICKNESS = 3;
const MAX_UNDERLINE_DEPTH_EM = 0.25;
// A page with more rules is an illustration.
const MAX_RULE_COUNT = 300;
// In path data, PDF.js codes moveTo, lineTo, curveTo, quadraticCurveTo and closePath as 0 to 4.
const PATH_CODES = { moveTo: 0, lineTo: 1, closePath: 4 };
const OPERAND_COUNTS = [2, 2, 6, 4, 0];
const FILL_OPERATORS = [OPS.fill, OPS.eoFill];

/** Returns the points of each subpath of `pathData`, transformed by the matrix `[a, …, f]`. */
function listSubpaths(pathData, [a, b, c, d, e, f]) {
  const subpaths = [];
  for (let index = 0; index < pathData.length; index += 1 + OPERAND_COUNTS[pathData[index]]) {
    const code = pathData[index];
    const [x, y] = pathData.subarray(index + OPERAND_COUNTS[code] - 1);
    if (code === PATH_CODES.moveTo || subpaths.length === 0) subpaths.push([]);
    const points = subpaths.at(-1);
    if (code !== PATH_CODES.closePath) points.push([a * x + c * y + e, b * x + d * y + f]);
    else if (points.length > 0) points.push(points[0]);
  }
  return subpaths;
}

/** Returns the point lists that may be rules: each stroked edge, and each filled shape whole. */
function listShapes({ fnArray, argsArray }, viewport) {
  const matrices = [viewport.transform];
  return fnArray.flatMap((operator, index) => {
    const args = argsArray[index];
    const matrix = matrices.at(-1);
    if (operator === OPS.save) matrices.push(matrix);
    if (operator === OPS.paintFormXObjectBegin)
      matrices.push(args[0] ? Util.transform(matrix, args[0]) : matrix);
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), args));
    if ([OPS.restore, OPS.paintFormXObjectEnd].includes(operator) && matrices.length > 1)
      matrices.pop();
    if (operator !== OPS.constructPath || args[0] === OPS.endPath) return [];
    const subpaths = listSubpaths(args[1][0] ?? [], matrix);
    if (FILL_OPERATORS.includes(args[0])) return subpaths.filter((points) => points.length <= 6);
    return subpaths.flatMap((points) => points.slice(1).map((point, i) => [points[i], point]));
  });
}

/** Joins the pieces of a border that is drawn cell by cell or dash by dash. */
function joinCollinearRules(rules) {
  const byPosition = rules.toSorted((a, b) => a.position - b.position);
  const lines = splitBefore(
    byPosition,
    (rule, _, [first]) => rule.position - first.position > MAX_RULE_THICKNESS,
  );
  return lines.flatMap((pieces) => {
    const joinedRules = [];
    for (const { start, end } of pieces.toSorted((a, b) => a.start - b.start)) {
      const last = joinedRules.at(-1);
      if (last && start <= last.end + MAX_RULE_THICKNESS) last.end = Math.max(last.end, end);
      else joinedRules.push({ position: pieces[0].position, start, end });
    }
    return joinedRules.filter(({ start, end }) => end - start > MAX_RULE_THICKNESS);
  });
}

function isUnderline({ position, start, end }, box) {
  const depthEm = (position - box.y) / box.size;
  return (
    depthEm > -0.5 &&
    depthEm < MAX_UNDERLINE_DEPTH_EM &&
    start > box.left - 1 &&
    end < box.right + box.size / 2
  );
}

function intersects(rule, crossRule) {
  const reaches = ({ start, end }, { position }) =>
    start - MAX_RULE_THICKNESS <= position && position <= end + MAX_RULE_THICKNESS;
  return reaches(rule, crossRule) && reaches(crossRule, rule);
}

/** Gives all rules that are connected the same `lattice`, the sorted positions on each axis. */
function assignLattices(rulesByAxis) {
  const addRule = (rule, axis, lattice) => {
    if (rule.lattice) return;
    rule.lattice = lattice;
    lattice[axis] = [...new Set([...lattice[axis], rule.position])].sort((a, b) => a - b);
    for (const other of rulesByAxis[1 - axis]) {
      if (intersects(rule, other)) addRule(other, 1 - axis, lattice);
    }
  };
  for (const rule of rulesByAxis[0]) addRule(rule, 0, [[], []]);
}

/** Returns the `{ horizontal, vertical }` borders drawn among `boxes`, each sorted by position. */
export function readRules(operators, viewport, boxes) {
  const shapes = listShapes(operators, viewport);
  const [horizontalLines, vertical] = [0, 1].map((axis) => {
    const rules = shapes.flatMap((points) => {
      const [along, across] = [axis, 1 - axis].map((index) => points.map((point) => point[index]));
      const [low, high] = [Math.min(...across), Math.max(...across)];
      const [start, end] = [Math.min(...along), Math.max(...along)];
      const isRule = high - low <= Math.min(MAX_RULE_THICKNESS, end - start);
      return isRule ? { position: (low + high) / 2, start, end } : [];
    });
    return joinCollinearRules(rules);
  });
  if (horizontalLines.length + vertical.length > MAX_RULE_COUNT)
    return { horizontal: [], vertical: [] };
  const horizontal = horizontalLines.filter((rule) => !boxes.some((box) => isUnderline(rule, box)));
  assignLattices([horizontal, vertical]);
  return { horizontal, vertical };
}
