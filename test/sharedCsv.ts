import Papa from 'papaparse';
import { shareSheet } from 'react-native-share';
import { exportData } from '../src/api/export/exportData';
import { ALL_DAYS } from '../src/api/value/day';

/** A shared CSV file's rows, by their headings. */
export const rowsOf = ({ bytes }) =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

export async function exported(books, dataset, range = ALL_DAYS) {
  await exportData(books, { datasets: [dataset], range });
  return rowsOf(shareSheet.sent.pop());
}

/** Adds up a column of amounts with two decimals, in minor units. */
export const addUp = (rows, column) =>
  rows.reduce((total, row) => total + Number(row[column].replace('.', '')), 0);
