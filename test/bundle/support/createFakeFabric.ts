/** The C++ half of React Native's renderer, reduced to a tree of props without layout. */
export function createFakeFabric() {
  let rootNodes = [];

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

  return {
    hasView: testId =>
      listNodes(rootNodes).some(({ props }) => props?.testID === testId),
    uiManager: {
      createNode: (_tag, viewName, _rootTag, props) => ({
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
      registerEventHandler() {},
      dispatchCommand() {},
    },
  };
}
