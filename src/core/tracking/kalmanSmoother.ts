import type { PlanePoint } from '../geo/localPlane';

/** The variance of a position or velocity about which nothing is known. */
const UNKNOWN_VARIANCE = 1e6;

export interface Measurement extends PlanePoint {
  timeS: number;
  positionVariance: number;
  velocity: PlanePoint | null;
  velocityVariance: number;
  /** The growth of the velocity's variance per second since the previous measurement, in m²/s³. */
  accelerationDensity: number;
}

export interface Estimate extends PlanePoint {
  timeS: number;
  velocityX: number;
  velocityY: number;
}

/** Both axes have the same noise, so they share one 2×2 covariance matrix. */
interface State extends Estimate {
  positionVariance: number;
  covariance: number;
  velocityVariance: number;
}

/**
 * Estimates the position and velocity at each measurement from all of `measurements`: a
 * constant-velocity Kalman filter, followed by the Rauch-Tung-Striebel backward pass.
 */
export function smoothMeasurements(measurements: readonly Measurement[]): Estimate[] {
  const steps: { prior: State; state: State }[] = [];
  let state: State | undefined;
  for (const measurement of measurements) {
    const prior = state ? predictState(state, measurement) : createUnknownState(measurement);
    state = applyPosition(prior, measurement);
    if (measurement.velocity) {
      state = applyVelocity(state, measurement.velocity, measurement.velocityVariance);
    }
    steps.push({ prior, state });
  }
  for (let index = steps.length - 2; index >= 0; index--) {
    const step = steps[index];
    const nextStep = steps[index + 1];
    if (step && nextStep) correctBackward(step.state, nextStep.prior, nextStep.state);
  }
  return steps.map((step) => step.state);
}

function createUnknownState({ x, y, timeS }: Measurement): State {
  return {
    timeS,
    x,
    y,
    velocityX: 0,
    velocityY: 0,
    positionVariance: UNKNOWN_VARIANCE,
    covariance: 0,
    velocityVariance: UNKNOWN_VARIANCE,
  };
}

function predictState(state: State, { timeS, accelerationDensity }: Measurement): State {
  const intervalS = timeS - state.timeS;
  const addedVariance = accelerationDensity * intervalS;
  return {
    timeS,
    x: state.x + state.velocityX * intervalS,
    y: state.y + state.velocityY * intervalS,
    velocityX: state.velocityX,
    velocityY: state.velocityY,
    positionVariance:
      state.positionVariance +
      2 * state.covariance * intervalS +
      (state.velocityVariance + addedVariance / 3) * intervalS * intervalS,
    covariance: state.covariance + (state.velocityVariance + addedVariance / 2) * intervalS,
    velocityVariance: state.velocityVariance + addedVariance,
  };
}

// The updated variances are products, not differences, which stay exact after a long signal gap.
function applyPosition(state: State, { x, y, positionVariance: variance }: Measurement): State {
  const positionGain = state.positionVariance / (state.positionVariance + variance);
  const velocityGain = state.covariance / (state.positionVariance + variance);
  return {
    timeS: state.timeS,
    x: state.x + positionGain * (x - state.x),
    y: state.y + positionGain * (y - state.y),
    velocityX: state.velocityX + velocityGain * (x - state.x),
    velocityY: state.velocityY + velocityGain * (y - state.y),
    positionVariance: positionGain * variance,
    covariance: velocityGain * variance,
    velocityVariance: state.velocityVariance - velocityGain * state.covariance,
  };
}

function applyVelocity(state: State, { x, y }: PlanePoint, variance: number): State {
  const positionGain = state.covariance / (state.velocityVariance + variance);
  const velocityGain = state.velocityVariance / (state.velocityVariance + variance);
  return {
    timeS: state.timeS,
    x: state.x + positionGain * (x - state.velocityX),
    y: state.y + positionGain * (y - state.velocityY),
    velocityX: state.velocityX + velocityGain * (x - state.velocityX),
    velocityY: state.velocityY + velocityGain * (y - state.velocityY),
    positionVariance: state.positionVariance - positionGain * state.covariance,
    covariance: positionGain * variance,
    velocityVariance: velocityGain * variance,
  };
}

/** Adds P·Fᵀ·inverse(nextPrior's P)·(next − nextPrior) to the estimate in `state`, in place. */
function correctBackward(state: State, nextPrior: State, next: Estimate): void {
  const { positionVariance, covariance, velocityVariance } = nextPrior;
  const determinant = positionVariance * velocityVariance - covariance * covariance;
  const intervalS = nextPrior.timeS - state.timeS;

  function getCorrection(positionShift: number, velocityShift: number) {
    const positionWeight =
      (velocityVariance * positionShift - covariance * velocityShift) / determinant;
    const velocityWeight =
      (positionVariance * velocityShift - covariance * positionShift) / determinant +
      positionWeight * intervalS;
    return {
      position: state.positionVariance * positionWeight + state.covariance * velocityWeight,
      velocity: state.covariance * positionWeight + state.velocityVariance * velocityWeight,
    };
  }

  const east = getCorrection(next.x - nextPrior.x, next.velocityX - nextPrior.velocityX);
  const north = getCorrection(next.y - nextPrior.y, next.velocityY - nextPrior.velocityY);
  state.x += east.position;
  state.y += north.position;
  state.velocityX += east.velocity;
  state.velocityY += north.velocity;
}
