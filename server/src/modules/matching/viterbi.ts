import type { RoadProjection } from '../road-graph/edgeIndex';
import { isAgainstOneway } from '../road-graph/roadGraph';
import {
  OFF_PISTE_COST,
  OFF_PISTE_SWITCH_COST,
  TURNAROUND_COST,
  computeDetourCost,
  computeDriftCost,
  computeEntryCost,
  computeMaxRouteM,
  computeOffsetCost,
  computeTurnCost,
  createStepModel,
  type OnewayPenalty,
  type StepModel,
} from './costs';
import { createRouteSearch, type Route, type RouteSearch } from './routeSearch';
import type { Observation } from './trackCleaning';
import type { TrackProfile } from './trackProfile';

/** A state that costs this much more than the cheapest one on a way is not continued. */
const BEAM_WIDTH = 18;

/** The location of one observation on a way. */
export interface Match {
  /** In the direction of arrival. */
  location: RoadProjection;
  /** The route from the previous observation. Null when that step follows no way. */
  route: Route | null;
  isTurnaround: boolean;
}

interface State {
  /** Null off-piste. */
  match: Match | null;
  /** The cost of the cheapest sequence of states that ends in this one. */
  cost: number;
  previous: State | null;
}

interface RoadState extends State {
  match: Match;
  /** The location of the match in the direction of departure. */
  departure: RoadProjection;
}

/** What the states of one observation are computed from. */
interface Step {
  profile: TrackProfile;
  onewayPenalty: OnewayPenalty;
  findRoute: RouteSearch;
  model: StepModel;
  /** The states of the previous observation from which a route may start, cheapest first. */
  origins: RoadState[];
  /** The cheapest predecessor of a candidate that is reached without a route. */
  entry: Omit<State, 'match'>;
}

/** Returns the cheapest state that arrives at `location`, or null if it costs `maxCost` or more. */
function findCheapestArrival(
  step: Step,
  location: RoadProjection,
  maxCost: number
): RoadState | null {
  const { profile, model } = step;
  const onewayCost = isAgainstOneway(location.edge) ? step.onewayPenalty.costPerObservation : 0;
  const emissionCost = computeOffsetCost(profile, location.offsetM) + onewayCost;
  const entryCost = step.entry.cost + emissionCost + computeEntryCost(profile, location.offsetM);

  let cost = Math.min(entryCost, maxCost);
  let previous = step.entry.previous;
  let cheapestRoute: Route | null = null;
  for (const origin of step.origins) {
    if (origin.cost + emissionCost >= cost) break;
    const driftCost = computeDriftCost(model, origin.departure.offset, location.offset);
    const costWithoutRoute = origin.cost + emissionCost + driftCost;
    if (costWithoutRoute >= cost) continue;
    const maxRouteM = computeMaxRouteM(model, cost - costWithoutRoute);
    const route = step.findRoute(origin.departure, location, maxRouteM);
    if (!route) continue;
    const routeCost =
      costWithoutRoute +
      computeDetourCost(model, route.weightedLengthM) +
      computeTurnCost(route.path);
    if (routeCost >= cost) continue;
    cost = routeCost;
    previous = origin;
    cheapestRoute = route;
  }
  if (cost >= maxCost) return null;
  const match = { location, route: cheapestRoute, isTurnaround: false };
  return { match, cost, previous, departure: location };
}

function reverseProjection({ edge, distM, offsetM, offset }: RoadProjection): RoadProjection {
  return { edge: edge.reverse, distM: edge.lengthM - distM, offsetM, offset };
}

function addTurnaround({ match: { location, route }, cost, previous }: RoadState): RoadState {
  return {
    match: { location, route, isTurnaround: true },
    cost: cost + TURNAROUND_COST,
    previous,
    departure: reverseProjection(location),
  };
}

/** Returns the cheaper state that departs like `arrival`: itself, or `opposite` with a turnaround. */
function selectDeparture(arrival: RoadState | null, opposite: RoadState | null): RoadState | null {
  if (!opposite) return arrival;
  return arrival && arrival.cost <= opposite.cost + TURNAROUND_COST
    ? arrival
    : addTurnaround(opposite);
}

/** Returns the states within the beam, cheapest first. */
function computeRoadStates(step: Step, candidates: readonly RoadProjection[]): RoadState[] {
  const states: RoadState[] = [];
  let maxCost = Infinity;
  for (const candidate of candidates) {
    const forward = findCheapestArrival(step, candidate, maxCost);
    const maxBackwardCost = Math.min(maxCost, (forward?.cost ?? Infinity) + TURNAROUND_COST);
    const backward = findCheapestArrival(step, reverseProjection(candidate), maxBackwardCost);
    for (const state of [selectDeparture(forward, backward), selectDeparture(backward, forward)]) {
      if (!state) continue;
      states.push(state);
      maxCost = Math.min(maxCost, state.cost + BEAM_WIDTH);
    }
  }
  return states
    .filter(({ cost }) => cost < maxCost)
    .sort((first, second) => first.cost - second.cost);
}

/** Returns the cheaper of staying off-piste and leaving the ways for `switchCost`. */
function findCheapestExit(
  offPisteState: State | null,
  roadStates: readonly RoadState[],
  switchCost: number
): Omit<State, 'match'> {
  const stayCost = offPisteState?.cost ?? 0;
  const roadState = roadStates.at(0);
  return roadState && roadState.cost + switchCost < stayCost
    ? { cost: roadState.cost + switchCost, previous: roadState }
    : { cost: stayCost, previous: offPisteState };
}

/**
 * Returns the most likely match of each observation, or null where it is off-piste. The states of
 * an observation are both directions of each of its candidates, and off-piste.
 */
export function findMostLikelyMatches(
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][],
  profile: TrackProfile,
  onewayPenalty: OnewayPenalty
): (Match | null)[] {
  const findRoute = createRouteSearch(onewayPenalty.lengthFactor);
  let roadStates: RoadState[] = [];
  let offPisteState: State | null = null;
  for (let index = 0; index < observations.length; index++) {
    const { stepM, isStepMatchable } = observations[index];
    const switchCost = isStepMatchable ? OFF_PISTE_SWITCH_COST : 0;
    const { cost, previous } = findCheapestExit(offPisteState, roadStates, switchCost);
    const step: Step = {
      profile,
      onewayPenalty,
      findRoute,
      model: createStepModel(profile, stepM),
      origins: isStepMatchable ? roadStates : [],
      entry: { cost: cost + switchCost, previous },
    };
    roadStates = computeRoadStates(step, candidates[index]);
    offPisteState = { match: null, cost: cost + OFF_PISTE_COST, previous };
  }

  const matches: (Match | null)[] = [];
  const lastState = findCheapestExit(offPisteState, roadStates, 0).previous;
  for (let state = lastState; state; state = state.previous) matches.push(state.match);
  return matches.reverse();
}
