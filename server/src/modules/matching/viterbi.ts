import type { RoadProjection } from '../road-graph/edgeIndex';
import { reverseLocation, type RoadLocation } from '../road-graph/roadGraph';
import {
  OFF_PISTE_SWITCH_COST,
  TURNAROUND_COST,
  computeEdgeCost,
  computeMaxRouteM,
  computeOffPisteCost,
  computeOffsetCost,
  computeTransitionCost,
  type TrackProfile,
} from './costs';
import { createRouteSearch, type Route, type RouteSearch } from './routeSearch';
import type { Observation } from './trackCleaning';

/** The explanation of one observation. */
export interface Match {
  /** The location in the direction of arrival. Null off-piste. */
  location: RoadLocation | null;
  /** The route from the previous match. Null when that step follows no way. */
  route: Route | null;
  /** Distance from the observation to `location`. */
  offsetM: number;
  isTurnaround: boolean;
}

interface State extends Match {
  /** The location in the direction of departure. */
  departure: RoadLocation | null;
  /** The cost of the cheapest sequence of states that ends in this one. */
  cost: number;
  previous: State | null;
}

/** What the states of one observation are computed from. */
interface Step {
  profile: TrackProfile;
  findRoute: RouteSearch;
  observation: Observation;
  /** The states on ways of the previous observation, cheapest first. */
  roadStates: State[];
  /** The cheapest way to be off-piste during the step. */
  offPiste: Pick<State, 'cost' | 'previous'>;
}

function findCheapestArrival(step: Step, location: RoadLocation, offsetM: number): State {
  const { profile, observation } = step;
  const maxRouteM = computeMaxRouteM(profile, observation.stepM);
  let cost = step.offPiste.cost + (observation.isStepMatchable ? OFF_PISTE_SWITCH_COST : 0);
  let previous = step.offPiste.previous;
  let cheapestRoute: Route | null = null;
  for (const state of step.roadStates) {
    if (state.cost >= cost) break;
    const route = state.departure && step.findRoute(state.departure, location, maxRouteM);
    if (!route) continue;
    const routeCost = state.cost + computeTransitionCost(profile, observation.stepM, route.lengthM);
    if (routeCost < cost) {
      cost = routeCost;
      previous = state;
      cheapestRoute = route;
    }
  }
  return {
    location,
    route: cheapestRoute,
    offsetM,
    isTurnaround: false,
    departure: location,
    cost: cost + computeOffsetCost(profile, offsetM) + computeEdgeCost(location.edge),
    previous,
  };
}

/** Returns the cheaper way to depart like `arrival`: itself, or `opposite` with a turnaround. */
function selectDeparture(arrival: State, opposite: State): State {
  const cost = opposite.cost + TURNAROUND_COST;
  if (arrival.cost <= cost) return arrival;
  const { location, route, offsetM, previous } = opposite;
  const { departure } = arrival;
  return { location, route, offsetM, isTurnaround: true, departure, cost, previous };
}

function computeRoadStates(step: Step, candidates: readonly RoadProjection[]): State[] {
  const states: State[] = [];
  for (const { edge, distM, offsetM } of candidates) {
    const location = { edge, distM };
    const forward = findCheapestArrival(step, location, offsetM);
    const backward = findCheapestArrival(step, reverseLocation(location), offsetM);
    states.push(selectDeparture(forward, backward), selectDeparture(backward, forward));
  }
  return states.sort((first, second) => first.cost - second.cost);
}

function createOffPisteState(cost: number, previous: State | null): State {
  return {
    location: null,
    route: null,
    offsetM: 0,
    isTurnaround: false,
    departure: null,
    cost,
    previous,
  };
}

/** Returns the cheaper of staying off-piste and leaving the ways for `switchCost`. */
function findCheapestExit(
  offPisteState: State | null,
  roadStates: readonly State[],
  switchCost: number
): Step['offPiste'] {
  const stayCost = offPisteState?.cost ?? 0;
  const roadState = roadStates.at(0);
  return roadState && roadState.cost + switchCost < stayCost
    ? { cost: roadState.cost + switchCost, previous: roadState }
    : { cost: stayCost, previous: offPisteState };
}

/**
 * Returns the most likely match of each observation. The states of an observation are both
 * directions of each of its candidates, and off-piste.
 */
export function findMostLikelyMatches(
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][],
  profile: TrackProfile
): Match[] {
  const findRoute = createRouteSearch();
  const offPisteCost = computeOffPisteCost(profile);
  let roadStates: State[] = [];
  let offPisteState: State | null = null;
  for (let index = 0; index < observations.length; index++) {
    const observation = observations[index];
    const switchCost = observation.isStepMatchable ? OFF_PISTE_SWITCH_COST : 0;
    const offPiste = findCheapestExit(offPisteState, roadStates, switchCost);
    if (!observation.isStepMatchable) roadStates = [];
    const step = { profile, findRoute, observation, roadStates, offPiste };
    roadStates = computeRoadStates(step, candidates[index]);
    offPisteState = createOffPisteState(offPiste.cost + offPisteCost, offPiste.previous);
  }

  const matches: Match[] = [];
  const lastState = findCheapestExit(offPisteState, roadStates, 0).previous;
  for (let state = lastState; state; state = state.previous) matches.push(state);
  return matches.reverse();
}
