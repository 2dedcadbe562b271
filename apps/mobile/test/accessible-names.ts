import { screen } from '@testing-library/react-native/pure';

const CONTROL_HANDLER_NAMES = ['onClick', 'onPress', 'onChangeText', 'onAccessibilityAction'];

function isHidden({ props }) {
  return props['aria-hidden'] || props.accessibilityElementsHidden;
}

function hasAccessibleName(node) {
  if (typeof node === 'string') return node.trim() !== '';
  const { props, children } = node;
  return props['aria-label'] || props.accessibilityLabel || children?.some(hasAccessibleName);
}

function findUnnamedControls(node) {
  if (typeof node === 'string' || isHidden(node)) return [];
  const isControl = CONTROL_HANDLER_NAMES.some((name) => node.props[name]);
  if (isControl && !hasAccessibleName(node)) return [node.props];
  return (node.children ?? []).flatMap(findUnnamedControls);
}

/** Returns the props of each rendered control that a screen reader could not name. */
export function listUnnamedControls() {
  if (screen.isDetached) return [];
  // The JSON tree is much faster to walk than the test instances.
  return [screen.toJSON() ?? []].flat().flatMap(findUnnamedControls);
}
