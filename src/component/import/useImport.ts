import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useEffect, useRef, useState } from 'react';
import { importRows } from '../../api/import/importRows';
import type { KindName } from '../../api/import/kinds';
import { openPreview, revisePreview, type Decisions, type Preview } from '../../api/import/preview';
import type { Routes } from '../../navigation/routes';
import { useFormat } from '../books/business';
import { useLeaveGuard } from '../screen/leaving';
import { useToast } from '../screen/toast';
import { useJob, type JobState } from '../job/useJob';
import { doneText } from './words';

export type Revise = (changes: Partial<Decisions>) => void;

interface Importer {
  preview: Preview | null;
  /** How many files have been opened, so that each starts at its top. */
  picks: number;
  job: JobState;
  /** The running job is the import itself, and no longer a preview. */
  writing: boolean;
  pick: () => void;
  revise: Revise;
  start: () => void;
}

const AFTERWARDS = { items: 'Items', delivery: 'Delivery', customers: 'Customers' } as const;
const READING = { label: 'Reading the file', failure: "Couldn't read the file; try again" };
const IMPORTING = {
  label: 'Importing',
  failure: "Couldn't save; try again. Nothing was imported.",
};

/** A change shows only once its preview is ready, so what is imported is always what is shown. */
export function useImport(kind: KindName): Importer {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const format = useFormat();
  const toast = useToast();
  const job = useJob();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [writing, setWriting] = useState(false);
  const [picks, setPicks] = useState(0);
  const { columns, mends } = preview?.corrections ?? {};
  const answered = Object.keys(preview?.choices.answers ?? {}).length > 0;
  const leave = useLeaveGuard(columns !== undefined || mends !== undefined || answered);

  const pick = () =>
    job.run(READING, async (books, progress) => {
      const file = await books.device.files.pick();
      if (file) {
        setPreview(await openPreview(books, file, kind, progress));
        setPicks(count => count + 1);
      }
    });

  const revise: Revise = changes =>
    preview &&
    job.run(READING, async (books, progress) =>
      setPreview(await revisePreview(books, preview, changes, progress)),
    );

  const start = () =>
    preview?.sheet &&
    job.run(IMPORTING, async (books, progress) => {
      const { reading, choices, plan } = preview;
      const onlyWhatFits = plan.counts.overLimit > 0;
      setWriting(true);
      const counts = await importRows(
        books,
        reading,
        { ...choices, onlyWhatFits, seen: plan.known },
        progress,
      ).finally(() => setWriting(false));
      toast(doneText(counts, kind, format));
      leave(() => navigation.popTo(AFTERWARDS[kind]));
    });

  // Back from the Paywall, more rows may fit.
  const latest = useRef(revise);
  useEffect(() => {
    latest.current = revise;
  });
  useFocusEffect(
    useCallback(() => {
      latest.current({});
    }, []),
  );

  return { preview, picks, job, writing, pick, revise, start };
}
