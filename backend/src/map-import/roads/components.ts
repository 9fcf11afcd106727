import { measurePathMeters } from '@jekpas/contracts';

import type { OsmNode } from '../osmExtract';
import type { RoadEdge } from './roadEdges';

/** A strongly connected component: each of its edges can be reached from each other one. */
export interface Component {
  edges: RoadEdge[];
  meters: number;
}

interface Vertex {
  successors: Vertex[];
  predecessors: Vertex[];
  component?: Component;
}

/** Returns the components, longest first. A one-way edge with no way back belongs to none. */
export function findComponents(
  edges: RoadEdge[],
  isPassable: (node: OsmNode) => boolean,
): Component[] {
  const vertices = new Map<OsmNode, Vertex>();

  // An impassable node gives each of its edges a separate vertex, so it connects none of them.
  function getVertex(node: OsmNode): Vertex {
    const vertex = vertices.get(node) ?? { successors: [], predecessors: [] };
    if (isPassable(node)) vertices.set(node, vertex);
    return vertex;
  }

  const links = edges.map((edge) => {
    const start = getVertex(edge.startNode);
    const end = getVertex(edge.endNode);
    connectVertices(start, end);
    if (!edge.isOneWay) connectVertices(end, start);
    return { edge, start, end };
  });

  const components = new Set<Component>();
  for (const { edge, start, end } of links) {
    const component = start.component ?? assignComponent(start);
    if (end.component !== component) continue;
    component.edges.push(edge);
    component.meters += measurePathMeters(edge.nodes);
    components.add(component);
  }
  return [...components].sort((first, second) => second.meters - first.meters);
}

function connectVertices(from: Vertex, to: Vertex): void {
  from.successors.push(to);
  to.predecessors.push(from);
}

/** The forward-backward algorithm: the vertices that `root` reaches and that reach `root`. */
function assignComponent(root: Vertex): Component {
  const component: Component = { edges: [], meters: 0 };
  const descendants = findUnassignedVertices(root, 'successors');
  for (const ancestor of findUnassignedVertices(root, 'predecessors')) {
    if (descendants.has(ancestor)) ancestor.component = component;
  }
  return component;
}

function findUnassignedVertices(
  root: Vertex,
  direction: 'successors' | 'predecessors',
): Set<Vertex> {
  const visited = new Set([root]);
  // A Set iterator also yields the items that are added during the loop.
  for (const vertex of visited) {
    for (const neighbor of vertex[direction]) {
      if (!neighbor.component) visited.add(neighbor);
    }
  }
  return visited;
}
