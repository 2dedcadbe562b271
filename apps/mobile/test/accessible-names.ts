import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native/pure';

const CONTROL_HANDLER_NAMES = ['onClick', 'onPress', 'onChangeText', 'onAccessibilityAction'];

function isControl(element) {
  return (
    typeof element.type === 'string' &&
    CONTROL_HANDLER_NAMES.some((name) => element.props[name]) &&
    !isHiddenFromAccessibility(element)
  );
}

function hasAccessibleName(element) {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return Boolean(label) || within(element).queryAllByText(/\S/).length > 0;
}

/** Returns the props of each rendered control that a screen reader could not name. */
export function listUnnamedControls() {
  if (screen.isDetached || !screen.toJSON()) return [];
  return screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !hasAccessibleName(element))
    .map(({ props: { children: _children, ...props } }) => props);
}
