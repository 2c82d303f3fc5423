import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Screen, ScrollBody } from '../ui/Screen';
import { layout } from '../ui/Stack';
import { Text } from '../ui/Text';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
  actionLabel: string;
  onAction: () => void;
}

export function FailureScreen({
  title,
  message,
  error,
  actionLabel,
  onAction,
}: FailureScreenProps) {
  return (
    <Screen
      title="Gps Area Mapping"
      leading={null}
      footer={<Button label={actionLabel} variant="primary" onPress={onAction} />}
    >
      <ScrollBody>
        <EmptyState
          picture={<Icon glyph={TriangleAlert} tone="warning" size={56} />}
          title={title}
          message={message}
        >
          <Text
            variant="caption"
            tone="muted"
            selectable
            numberOfLines={6}
            style={layout.centeredText}
          >
            {String(error)}
          </Text>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
