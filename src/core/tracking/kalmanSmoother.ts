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

function applyPosition(state: State, measurement: Measurement): State {
  const totalVariance = state.positionVariance + measurement.positionVariance;
  const positionGain = state.positionVariance / totalVariance;
  const velocityGain = state.covariance / totalVariance;
  const residual = { x: measurement.x - state.x, y: measurement.y - state.y };
  return applyResidual(state, residual, totalVariance, positionGain, velocityGain);
}

function applyVelocity(state: State, velocity: PlanePoint, variance: number): State {
  const totalVariance = state.velocityVariance + variance;
  const positionGain = state.covariance / totalVariance;
  const velocityGain = state.velocityVariance / totalVariance;
  const residual = { x: velocity.x - state.velocityX, y: velocity.y - state.velocityY };
  return applyResidual(state, residual, totalVariance, positionGain, velocityGain);
}

function applyResidual(
  state: State,
  residual: PlanePoint,
  totalVariance: number,
  positionGain: number,
  velocityGain: number,
): State {
  return {
    timeS: state.timeS,
    x: state.x + positionGain * residual.x,
    y: state.y + positionGain * residual.y,
    velocityX: state.velocityX + velocityGain * residual.x,
    velocityY: state.velocityY + velocityGain * residual.y,
    positionVariance: state.positionVariance - positionGain * positionGain * totalVariance,
    covariance: state.covariance - positionGain * velocityGain * totalVariance,
    velocityVariance: state.velocityVariance - velocityGain * velocityGain * totalVariance,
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
