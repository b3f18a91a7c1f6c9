/** The C++ half of React Native's renderer, reduced to a tree of props without layout. */
export function createFakeFabric() {
  let rootNodes = [];
  let dispatchEvent;

  function cloneNode(node, children, newProps) {
    return {
      ...node,
      children: [...children],
      props: { ...node.props, ...newProps },
    };
  }

  function listNodes(nodes) {
    return nodes.flatMap(node => [node, ...listNodes(node.children)]);
  }

  function findNode(testId) {
    return listNodes(rootNodes).find(({ props }) => props?.testID === testId);
  }

  return {
    hasView: testId => findNode(testId) !== undefined,
    /** Presses a view as a screen reader does. */
    pressView: testId =>
      dispatchEvent(findNode(testId).eventTarget, 'topClick', {}),
    uiManager: {
      createNode: (_tag, viewName, _rootTag, props, eventTarget) => ({
        eventTarget,
        viewName,
        props,
        children: [],
      }),
      cloneNodeWithNewProps: (node, props) =>
        cloneNode(node, node.children, props),
      cloneNodeWithNewChildren: node => cloneNode(node, []),
      cloneNodeWithNewChildrenAndProps: (node, props) =>
        cloneNode(node, [], props),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (childSet, child) => childSet.push(child),
      completeRoot: (_rootTag, childSet) => (rootNodes = childSet),
      registerEventHandler: handler => (dispatchEvent = handler),
      dispatchCommand() {},
    },
  };
}
