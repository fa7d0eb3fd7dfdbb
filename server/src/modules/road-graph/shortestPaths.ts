import FlatQueue from 'flatqueue';
import type { RoadEdge } from './roadGraph';

/** The last edge of a path, linked to the edges before it. */
export interface PathLabel {
  edge: RoadEdge;
  /** The cost of the path up to the start of `edge`. */
  cost: number;
  /** Null for a source. */
  previous: PathLabel | null;
}

export type ShortestPaths = Map<RoadEdge, PathLabel>;

/**
 * Runs Dijkstra's algorithm over edges, without U-turns. Returns the cheapest path to the start of
 * every edge that costs less than `maxCost` to reach; a source's own edge only by way of a loop.
 * An edge whose cost is Infinity is never passed.
 */
export function findShortestPaths(
  sources: readonly PathLabel[],
  getEdgeCost: (edge: RoadEdge) => number,
  maxCost: number
): ShortestPaths {
  const paths: ShortestPaths = new Map();
  const queue = new FlatQueue<PathLabel>();
  for (const source of sources) queue.push(source, source.cost + getEdgeCost(source.edge));

  for (let previous = queue.pop(); previous; previous = queue.pop()) {
    const cost = previous.cost + getEdgeCost(previous.edge);
    if (cost >= maxCost) break;
    for (const edge of previous.edge.to.node.outgoingEdges) {
      if (edge === previous.edge.reverse || paths.has(edge)) continue;
      const label = { edge, cost, previous };
      paths.set(edge, label);
      queue.push(label, cost + getEdgeCost(edge));
    }
  }
  return paths;
}

/** Returns the labels from the source to `label`, both included. */
export function listPathLabels(label: PathLabel): PathLabel[] {
  const labels: PathLabel[] = [];
  for (let current: PathLabel | null = label; current; current = current.previous) {
    labels.push(current);
  }
  return labels.reverse();
}
