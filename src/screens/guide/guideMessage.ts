import {
  describeTurn,
  formatCompassPoint,
  getTurnDeg,
  type Course,
} from '../../core/guidance/course';
import { formatFixAge } from '../../core/recording/fixStatus';
import type { GuideState, Heading } from '../../services/guide/createGuideService';
import type { Tone } from '../../ui/theme';

const HEADING_HINTS: Record<Heading['source'], string> = {
  compass: 'Hold the phone flat, away from metal.',
  magneticCompass:
    'This compass reads magnetic north, so the arrow can be off. Trust the distance.',
  uncalibratedCompass: 'The compass is unsure. Wave the phone in a figure 8, or start walking.',
  travel: 'The arrow follows the way you are moving.',
};

interface GuideMessage {
  instruction: string;
  hint: string;
  tone: Tone;
}

export function getGuideMessage(
  course: Course | null,
  staleAgeS: number | null,
  { heading, hasArrived }: GuideState,
): GuideMessage {
  if (!course) {
    return {
      instruction: 'Waiting for GPS',
      hint: 'GPS needs open sky, but no phone signal.',
      tone: 'muted',
    };
  }
  if (staleAgeS !== null) {
    const hint = `Measured from where you were ${formatFixAge(staleAgeS)} ago.`;
    return { instruction: 'No new GPS fix', hint, tone: 'warning' };
  }
  if (hasArrived) {
    return {
      instruction: 'You have arrived',
      hint: 'This is as close as GPS can tell. Look around you.',
      tone: 'primary',
    };
  }
  if (!heading) {
    const instruction = `Head ${formatCompassPoint(course.bearingDeg)}`;
    return { instruction, hint: 'North is up. Walk a few steps to aim the arrow.', tone: 'text' };
  }
  const instruction = describeTurn(getTurnDeg(heading.headingDeg, course.bearingDeg));
  return { instruction, hint: HEADING_HINTS[heading.source], tone: 'primary' };
}
