import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useServices } from '../servicesContext';
import { useLongAction } from '../widgets/useLongAction';

export function ReportSheet({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const { report } = useServices();
  const [isOpen, setIsOpen] = useState(true);
  const createPdf = useLongAction(async (options) => {
    await report.exportReport(itemId, options);
    setIsOpen(false);
  });

  return (
    <Sheet title="PDF report" isOpen={isOpen} onClose={onClose}>
      <Text tone="muted">
        A document to hand over, with the plan, the totals in both unit systems, the corners, and
        this record’s notes and photos. It needs no signal.
      </Text>
      {createPdf.isBusy && (
        <ProgressBar label="Preparing the report…" fraction={createPdf.fraction} />
      )}
      <Button
        label="Create PDF"
        icon={FileText}
        variant="primary"
        isBusy={createPdf.isBusy}
        onPress={createPdf.run}
      />
    </Sheet>
  );
}
