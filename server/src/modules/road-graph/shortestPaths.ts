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

/**
 * Dijkstra's algorithm over edges, without U-turns. It explores only as far as a query requires,
 * and the next query resumes from there. An edge whose cost is Infinity is never passed.
 */
export class ShortestPathSearch {
  private readonly labels = new Map<RoadEdge, PathLabel>();
  /** Ordered by the cost up to the end of each label's edge. */
  private readonly queue = new FlatQueue<PathLabel>();

  constructor(
    sources: readonly PathLabel[],
    private readonly getEdgeCost: (edge: RoadEdge) => number
  ) {
    for (const source of sources) this.queue.push(source, source.cost + getEdgeCost(source.edge));
  }

  /**
   * Returns the cheapest path to the start of `target`, or null if none costs less than `maxCost`.
   * The path to a source's own edge is a loop.
   */
  findPath(target: RoadEdge, maxCost: number): PathLabel | null {
    let path = this.labels.get(target);
    while (!path && (this.queue.peekValue() ?? Infinity) < maxCost) {
      this.extendCheapestPath();
      path = this.labels.get(target);
    }
    return path && path.cost < maxCost ? path : null;
  }

  private extendCheapestPath(): void {
    const cost = this.queue.peekValue();
    const previous = this.queue.pop();
    if (!previous || cost === undefined) return;
    for (const edge of previous.edge.to.node.outgoingEdges) {
      if (edge === previous.edge.reverse || this.labels.has(edge)) continue;
      const label = { edge, cost, previous };
      this.labels.set(edge, label);
      this.queue.push(label, cost + this.getEdgeCost(edge));
    }
  }
}

/** Returns the labels from the source to `label`, both included. */
export function listPathLabels(label: PathLabel): PathLabel[] {
  const labels: PathLabel[] = [];
  for (let current: PathLabel | null = label; current; current = current.previous) {
    labels.push(current);
  }
  return labels.reverse();
}
