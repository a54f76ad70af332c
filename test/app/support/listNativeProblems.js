import { screen } from '@testing-library/react-native';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];

function getText(node) {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : (node.children ?? []).map(getText).join('');
}

function getName(node) {
  return node.props['aria-label'] ?? node.props.accessibilityLabel ?? getText(node);
}

function findProblem(node, ancestors) {
  if (typeof node === 'string') {
    return ancestors.at(-1).type !== 'Text' && `"${node}" is outside a Text`;
  }
  if (node.type !== 'TextInput' && !CONTROL_ROLES.includes(node.props.role)) return false;
  if (!getName(node)) return `A ${node.props.role ?? node.type} has no accessible name`;
  const isGrouped = ancestors.some(({ props }) => props.accessible);
  return isGrouped && `"${getName(node)}" is inside an accessible view, so VoiceOver skips it`;
}

function collectProblems(node, ancestors) {
  const childProblems = (node.children ?? []).flatMap((child) =>
    collectProblems(child, [...ancestors, node]),
  );
  return [findProblem(node, ancestors), ...childProblems].filter(Boolean);
}

/** Describes what in the rendered tree fails on a phone, although a browser and Jest accept it. */
export function listNativeProblems() {
  return [screen.toJSON()].flat().flatMap((node) => collectProblems(node, []));
}
