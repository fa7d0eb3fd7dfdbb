import { listTraversalPositions, type EdgeTraversal } from '../road-graph/edgeGeometry';
import { isPavedFootway } from '../road-graph/footways';
import {
  isAgainstOneway,
  reverseLocation,
  type RoadEdge,
  type RoadGraph,
  type RoadLocation,
} from '../road-graph/roadGraph';
import type { JunctionBranch } from './matchedPath';

const BRANCH_LENGTH_M = 55;
const MAX_BRANCH_EDGE_COUNT = 10;
/** A path that ends nearer than this to a node counts as ending at the node. */
const NODE_TOLERANCE_M = 1;

/** A paved footway is a way to choose only for a rider who is already on one. */
function listNextEdges(edge: RoadEdge): RoadEdge[] {
  const isOnFootway = isPavedFootway(edge.way);
  return edge.to.node.outgoingEdges.filter(
    (next) =>
      next !== edge.reverse && next.lengthM > 0 && (isOnFootway || !isPavedFootway(next.way))
  );
}

/** Returns the only edge after `edge`, or else the one on the same way. */
function findContinuation(edge: RoadEdge): RoadEdge | undefined {
  const nextEdges = listNextEdges(edge);
  return nextEdges.length === 1 ? nextEdges[0] : nextEdges.find(({ way }) => way === edge.way);
}

function buildBranch(graph: RoadGraph, start: RoadLocation): JunctionBranch {
  const geometry: JunctionBranch['geometry'] = [];
  let edge: RoadEdge | undefined = start.edge;
  let startDistM = start.distM;
  let remainingM = BRANCH_LENGTH_M;
  for (let edgeCount = 0; edge && edgeCount < MAX_BRANCH_EDGE_COUNT; edgeCount++) {
    const endDistM = Math.min(edge.lengthM, startDistM + remainingM);
    // The edge starts with the last position of the edge before it.
    geometry.pop();
    geometry.push(...listTraversalPositions(graph, { edge, startDistM, endDistM }));
    remainingM -= endDistM - startDistM;
    if (remainingM < NODE_TOLERANCE_M) break;
    edge = findContinuation(edge);
    startDistM = 0;
  }
  return { way: start.edge.way, geometry, isOutbound: !isAgainstOneway(start.edge) };
}

function listBranchesAhead(
  graph: RoadGraph,
  location: RoadLocation,
  takenEdge: RoadEdge | null
): JunctionBranch[] {
  if (location.edge.lengthM - location.distM > NODE_TOLERANCE_M) {
    return [buildBranch(graph, location)];
  }
  return listNextEdges(location.edge)
    .filter((edge) => edge !== takenEdge)
    .map((edge) => buildBranch(graph, { edge, distM: 0 }));
}

/** Returns the ways not taken between two consecutive traversals. Null stands for off-piste. */
export function listBranches(
  graph: RoadGraph,
  arrival: EdgeTraversal | null,
  departure: EdgeTraversal | null
): JunctionBranch[] {
  if (arrival) {
    const isTurnaround = departure?.edge === arrival.edge.reverse;
    const end = { edge: arrival.edge, distM: arrival.endDistM };
    return isTurnaround ? [] : listBranchesAhead(graph, end, departure?.edge ?? null);
  }
  if (!departure) return [];
  const start = { edge: departure.edge, distM: departure.startDistM };
  return listBranchesAhead(graph, reverseLocation(start), null);
}
