import { MAX_NAME_LENGTH } from '../items/model';
import { truncateText } from '../items/names';
import { formatNumber } from '../units/formatNumber';
import type { Notice } from './feature';

const MAX_LISTED_SUBJECT_COUNT = 10;

/** Merges notices that share a reason, so that a thousand bad rows make one entry. */
export function groupNotices(notices: readonly Notice[]): Notice[] {
  const subjectsByReason = new Map<string, string[]>();
  for (const { subject, reason } of notices) {
    const subjects = subjectsByReason.get(reason) ?? [];
    subjects.push(subject);
    subjectsByReason.set(reason, subjects);
  }
  return [...subjectsByReason].map(([reason, subjects]) => {
    const listed = subjects
      .slice(0, MAX_LISTED_SUBJECT_COUNT)
      .map((subject) => truncateText(subject, MAX_NAME_LENGTH));
    const otherCount = subjects.length - listed.length;
    const others = otherCount > 0 ? ` and ${formatNumber(otherCount, 0)} more` : '';
    return { subject: listed.join(', ') + others, reason };
  });
}

export function formatNotice({ subject, reason }: Notice): string {
  return `${subject}: ${reason}`;
}
