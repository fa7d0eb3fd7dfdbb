import type { RoadProjection } from '../road-graph/edgeIndex';
import { insertSorted } from '../road-graph/sortedInsertion';
import {
  MAX_LENGTH_PREFERENCE,
  OFF_PISTE_COST,
  OFF_PISTE_SWITCH_COST,
  TURNAROUND_COST,
  computeAvoidanceCost,
  computeDetourCost,
  computeDriftCost,
  computeEmissionCost,
  computeEntryCost,
  computeLengthPreference,
  computeMaxRouteM,
  createStepModel,
  getEdgeWeight,
  type StepModel,
} from './costs';
import { createRouteSearch, type Route, type RouteSearch } from './routeSearch';
import type { Observation } from './trackCleaning';
import type { TrackProfile } from './trackProfile';

/** A state that costs this much more than the cheapest one on a way is not continued. */
const BEAM_WIDTH = TURNAROUND_COST + 3;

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
  /** The cost and the weighted length of the best sequence of states that ends in this one. */
  cost: number;
  lengthM: number;
  previous: State | null;
}

interface RoadState extends State {
  match: Match;
  /** The location of the match in the direction of departure. */
  departure: RoadProjection;
  /** Where the sequence last joined the ways. Only lengths from the same location are comparable. */
  sectionStart: RoadProjection;
}

/** What the states of one observation are computed from. */
interface Step {
  profile: TrackProfile;
  findRoute: RouteSearch;
  model: StepModel;
  /** The states of the previous observation from which a route may start, cheapest first. */
  origins: RoadState[];
  /** The cheapest predecessor of a candidate that is reached without a route. */
  entry: Omit<State, 'match'>;
}

/** Returns null when no route has a detour cost within `maxCost`. */
function findBoundedRoute(
  { profile, model, findRoute }: Step,
  from: RoadProjection,
  to: RoadProjection,
  maxCost: number
): Route | null {
  // The weight of the ways that the step itself lies on is no detour.
  const weight = Math.max(getEdgeWeight(profile, from.edge), getEdgeWeight(profile, to.edge));
  return findRoute(from, to, computeMaxRouteM(model, maxCost) + (weight - 1) * model.stepM);
}

/** Returns the best state that arrives at `location`, or null if all cost `maxCost` or more. */
function findBestArrival(step: Step, location: RoadProjection, maxCost: number): RoadState | null {
  const { profile, model, entry } = step;
  const emissionCost = computeEmissionCost(profile, location.offsetM);
  const entryCost = entry.cost + emissionCost + computeEntryCost(profile, location.offsetM);

  let cost = Math.min(entryCost, maxCost);
  let { lengthM, previous } = entry;
  let sectionStart = location;
  let bestRoute: Route | null = null;
  for (const origin of step.origins) {
    const costLimit = bestRoute ? cost + MAX_LENGTH_PREFERENCE : cost;
    if (origin.cost + emissionCost >= costLimit) break;
    const costWithoutRoute =
      origin.cost + emissionCost + computeDriftCost(model, origin.departure, location);
    if (costWithoutRoute >= costLimit) continue;
    const route = findBoundedRoute(step, origin.departure, location, costLimit - costWithoutRoute);
    if (!route) continue;
    const pathCost =
      costWithoutRoute +
      computeDetourCost(model, route.lengthM) +
      computeAvoidanceCost(route.lengthM, route.weightedLengthM);
    const pathLengthM = origin.lengthM + route.weightedLengthM;
    const preference =
      origin.sectionStart === sectionStart ? computeLengthPreference(pathLengthM - lengthM) : 0;
    if (pathCost + preference >= cost) continue;
    cost = pathCost;
    lengthM = pathLengthM;
    previous = origin;
    sectionStart = origin.sectionStart;
    bestRoute = route;
  }
  if (cost >= maxCost) return null;
  const match = { location, route: bestRoute, isTurnaround: false };
  return { match, cost, lengthM, previous, departure: location, sectionStart };
}

function reverseProjection(projection: RoadProjection): RoadProjection {
  const { edge, distM, offsetM, offsetEastM, offsetNorthM, vertex } = projection;
  return {
    edge: edge.reverse,
    distM: edge.lengthM - distM,
    offsetM,
    offsetEastM,
    offsetNorthM,
    vertex,
  };
}

function addTurnaround({ match, cost, lengthM, previous, sectionStart }: RoadState): RoadState {
  return {
    match: { location: match.location, route: match.route, isTurnaround: true },
    cost: cost + TURNAROUND_COST,
    lengthM,
    previous,
    departure: reverseProjection(match.location),
    sectionStart,
  };
}

/** Returns the cheaper state that departs like `arrival`: itself, or `opposite` with a turnaround. */
function selectDeparture(arrival: RoadState | null, opposite: RoadState | null): RoadState | null {
  if (!opposite) return arrival;
  return arrival && arrival.cost <= opposite.cost + TURNAROUND_COST
    ? arrival
    : addTurnaround(opposite);
}

function getStateCost({ cost }: RoadState): number {
  return cost;
}

function getBeamLimit(sortedStates: readonly RoadState[]): number {
  return sortedStates.length === 0 ? Infinity : sortedStates[0].cost + BEAM_WIDTH;
}

/** Returns the states within the beam, cheapest first. */
function computeRoadStates(step: Step, candidates: readonly RoadProjection[]): RoadState[] {
  const states: RoadState[] = [];
  for (const candidate of candidates) {
    const maxCost = getBeamLimit(states);
    const forward = findBestArrival(step, candidate, maxCost);
    const maxBackwardCost = Math.min(maxCost, (forward?.cost ?? Infinity) + TURNAROUND_COST);
    const backward = findBestArrival(step, reverseProjection(candidate), maxBackwardCost);
    const forwardDeparture = selectDeparture(forward, backward);
    const backwardDeparture = selectDeparture(backward, forward);
    if (forwardDeparture) insertSorted(states, forwardDeparture, getStateCost);
    if (backwardDeparture) insertSorted(states, backwardDeparture, getStateCost);
  }
  const beamLimit = getBeamLimit(states);
  return states.filter(({ cost }) => cost < beamLimit);
}

/** Returns the cheaper of staying off-piste and leaving the ways for `switchCost`. */
function findCheapestExit(
  offPisteState: State | null,
  roadStates: readonly RoadState[],
  switchCost: number
): Omit<State, 'match'> {
  const { cost = 0, lengthM = 0 } = offPisteState ?? {};
  const roadState = roadStates.at(0);
  return roadState && roadState.cost + switchCost < cost
    ? { cost: roadState.cost + switchCost, lengthM: roadState.lengthM, previous: roadState }
    : { cost, lengthM, previous: offPisteState };
}

/**
 * Returns the most likely match of each observation, or null where it is off-piste. The states of
 * an observation are both directions of each of its candidates, and off-piste.
 */
export function findMostLikelyMatches(
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][],
  profile: TrackProfile
): (Match | null)[] {
  const findRoute = createRouteSearch(profile);
  let roadStates: RoadState[] = [];
  let offPisteState: State | null = null;
  for (let index = 0; index < observations.length; index++) {
    const { stepM, isStepMatchable } = observations[index];
    const switchCost = isStepMatchable ? OFF_PISTE_SWITCH_COST : 0;
    const { cost, lengthM, previous } = findCheapestExit(offPisteState, roadStates, switchCost);
    const step: Step = {
      profile,
      findRoute,
      model: createStepModel(profile, stepM),
      origins: isStepMatchable ? roadStates : [],
      entry: { cost: cost + switchCost, lengthM: lengthM + stepM, previous },
    };
    roadStates = computeRoadStates(step, candidates[index]);
    offPisteState = {
      match: null,
      cost: cost + OFF_PISTE_COST,
      lengthM: lengthM + stepM,
      previous,
    };
  }

  const matches: (Match | null)[] = [];
  const lastState = findCheapestExit(offPisteState, roadStates, 0).previous;
  for (let state = lastState; state; state = state.previous) matches.push(state.match);
  return matches.reverse();
}
