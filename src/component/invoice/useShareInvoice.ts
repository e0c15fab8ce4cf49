import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { PdfFailed, shareInvoice } from '../../api/invoice/shareInvoice';
import { useSave } from '../common/useSave';

interface Sharing {
  share: () => void;
  sharing: boolean;
  /** Why the last try failed. */
  failure: string | null;
}

export function useShareInvoice(saleId: number): Sharing {
  const { save, saving } = useSave();
  const [failure, setFailure] = useState<string | null>(null);
  const job = useRef<AbortController>(null);
  // Leaving cancels, so that a slow PDF never opens the share sheet over another screen.
  useFocusEffect(useCallback(() => () => job.current?.abort(), []));

  const share = () =>
    save(async books => {
      setFailure(null);
      job.current = new AbortController();
      try {
        await shareInvoice(books, saleId, job.current.signal);
      } catch (error) {
        if (!(error instanceof PdfFailed)) {
          throw error;
        }
        setFailure(error.message);
      }
    });
  return { share, sharing: saving, failure };
}
