import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FILE_FORMATS, type FileFormat } from '../../../core/formats/fileFormats';
import type { EmailMode } from '../../../core/sharing/emailSize';
import { formatCount } from '../../../core/units/formatNumber';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Column, Row } from '../../../ui/Stack';
import { spacing } from '../../../ui/theme';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';
import { CloudPanel } from './CloudPanel';
import type { DeviceChannel } from './describeResult';
import { ShareTaskStatus } from './ShareTaskStatus';
import { useShareTask } from './useShareTask';

const MIN_FORMAT_WIDTH = 136;

interface ShareSheetProps {
  itemIds: readonly string[];
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ itemIds, isOpen, onClose }: ShareSheetProps) {
  const title = itemIds.length > 1 ? `Share ${formatCount(itemIds.length, 'record')}` : 'Share';
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <ShareOptions itemIds={itemIds} />
    </Sheet>
  );
}

function ShareOptions({ itemIds }: Pick<ShareSheetProps, 'itemIds'>) {
  const { cloud, sharing } = useServices();
  const { fontScale } = useWindowDimensions();
  const { state, startTask } = useShareTask();
  const exportToCloud = useAction(async () => cloud?.exportItems(itemIds));
  const isBusy = state?.kind === 'running';

  const sendEmail = (mode: EmailMode) =>
    startTask('email', (options) => sharing.sendEmail(itemIds, mode, options));
  const sendTextMessage = () =>
    startTask('sms', (options) => sharing.sendTextMessage(itemIds, options));
  const shareFile = (format: FileFormat) =>
    startTask('file', (options) => sharing.shareFile(itemIds, format, options));
  const renderStatus = (channel: DeviceChannel) =>
    state?.channel === channel && <ShareTaskStatus state={state} onSendEmail={sendEmail} />;

  return (
    <>
      <Column gap="sm">
        <Card isList>
          <ListRow
            icon={Mail}
            label="E-mail"
            description="CSV plus photos"
            disabled={isBusy}
            onPress={() => sendEmail('original')}
          />
        </Card>
        {renderStatus('email')}
        <Card isList>
          <ListRow
            icon={MessageSquare}
            label="Text message"
            description="Summary plus CSV"
            disabled={isBusy}
            onPress={sendTextMessage}
          />
        </Card>
        {renderStatus('sms')}
        <Card isList>
          <ListRow
            icon={CloudUpload}
            label="Export to cloud"
            description={
              cloud ? 'A private copy that you can share by link' : 'Cloud export is not set up'
            }
            disabled={!cloud}
            onPress={exportToCloud.run}
          />
        </Card>
        {cloud && <CloudPanel cloud={cloud} itemIds={itemIds} offersRemoval />}
      </Column>
      <Section title="Export a file">
        {renderStatus('file')}
        <Row wraps style={styles.formats}>
          {(Object.keys(FILE_FORMATS) as FileFormat[]).map((format) => (
            <Button
              key={format}
              label={FILE_FORMATS[format].label}
              caption={FILE_FORMATS[format].hint}
              style={[styles.format, { flexBasis: MIN_FORMAT_WIDTH * fontScale }]}
              disabled={isBusy}
              onPress={() => shareFile(format)}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  formats: { alignItems: 'stretch' },
  format: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
