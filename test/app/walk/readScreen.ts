import { act, screen } from '@testing-library/react-native';
import { layOutView, MEASURED_VIEW_PATTERN } from '../support/renderApp';

export function getText(node) {
  return typeof node === 'string'
    ? node
    : (node.children ?? []).map(getText).join('');
}

/** Returns the host views that no screen, sheet, dialog or modal covers. */
function listViews(nodes) {
  const views = nodes.filter(node => node?.props && !node.props['aria-hidden']);
  const modalIndex = views.findLastIndex(view => view.props['aria-modal']);
  return views
    .slice(Math.max(modalIndex, 0))
    .flatMap(view => [view, ...listViews(view.children ?? [])]);
}

function getControlKind({ props }) {
  if (props.accessibilityState?.disabled || props.editable === false) {
    return null;
  }
  if (props.onChangeText) {
    return 'input';
  }
  if (props.onSelect && props.items) {
    return 'picker';
  }
  return props.onClick ? 'button' : null;
}

/** Returns the uncovered views, and those of them that take a tap, a text or a choice. */
export function readScreen() {
  const views = listViews([screen.toJSON()].flat());
  const controls = views.filter(getControlKind).map(view => ({
    kind: getControlKind(view),
    name: view.props.testID ?? view.props.accessibilityLabel ?? getText(view),
    props: view.props,
  }));
  const findViews = pattern =>
    views.filter(({ props }) => pattern.test(props.testID ?? ''));
  return { views, controls, findViews };
}

/** Gives a size to each view whose content waits for one. */
export function layOutScreen() {
  act(() => readScreen().findViews(MEASURED_VIEW_PATTERN).forEach(layOutView));
}
