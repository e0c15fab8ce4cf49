import { useState, type ReactElement } from 'react';
import { barcodeProblem } from '../../api/value/barcode';
import { Key } from '../ui/Key';
import { Notice } from '../ui/Notice';
import { buzz } from './buzz';
import { Scanner } from './Scanner';

/** A key that reads one barcode for a form. */
export function ScanBarcodeKey({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const [scanning, setScanning] = useState<{ problem?: string } | null>(null);
  const read = (code: string) => {
    const problem = barcodeProblem(code);
    buzz(!problem);
    setScanning(problem ? { problem } : null);
    if (!problem) {
      onCode(code);
    }
  };
  return (
    <>
      <Key label="Scan barcode" icon="barcode-scan" shape="icon" onPress={() => setScanning({})} />
      {scanning && (
        <Scanner onCode={read} onClose={() => setScanning(null)}>
          {scanning.problem ? <Notice tone="warning" text={scanning.problem} /> : null}
        </Scanner>
      )}
    </>
  );
}
