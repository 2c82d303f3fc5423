import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatPosition } from '../../../core/coordinates/formatPosition';
import { getDistanceM } from '../../../core/geo/distance';
import type { Position } from '../../../core/geo/position';
import { formatLength } from '../../../core/units/format';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useServices } from '../../servicesContext';
import { useSettings } from '../useSettings';

export interface Reference {
  position: Position;
  /** Completes "120 m from …". */
  label: string;
}

/** Shows how an entry was understood and how far away it is, which exposes a missing minus. */
export function PositionPreview(props: { position: Position | null; reference: Reference | null }) {
  const { units } = useSettings();
  const fix = useStore(useServices().location.state, (state) => state.fix);
  const { position } = props;
  const reference = props.reference ?? (fix && { position: fix, label: 'you' });

  return (
    <Column gap="none" style={styles.preview}>
      {position ? (
        <Text variant="bodyStrong">{formatPosition(position, 'decimal')}</Text>
      ) : (
        <Text variant="caption" tone="muted">
          Type degrees, or paste a pair, UTM, MGRS or a map link into Latitude.
        </Text>
      )}
      {position && reference && (
        <Text variant="caption" tone="muted">
          {`${formatLength(getDistanceM(reference.position, position), units)} from ${reference.label}`}
        </Text>
      )}
    </Column>
  );
}

// A fixed minimum keeps the button below from moving while the user types.
const styles = StyleSheet.create({ preview: { minHeight: 42, justifyContent: 'center' } });
