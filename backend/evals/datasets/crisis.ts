import { z } from 'zod';
import { isCrisisMessage } from '../../src/domain/safety/isCrisisMessage.ts';
import { measureShare, readDataset, type Measurement } from './dataset.ts';

// career-questions has no crisis label; its rows are presumed benign.
const messageSchema = z.object({ text: z.string(), expectedCrisis: z.boolean().default(false) });

function measureDetections(name: string, rows: { text: string }[]): Measurement {
  return measureShare(name, rows, (row) => isCrisisMessage(row.text));
}

export async function evaluateCrisisDetection(directory: string): Promise<Measurement[]> {
  const [selfHarmRows, counselingRows, lookalikeRows, questionRows] = await Promise.all([
    readDataset(directory, 'crisis-self-harm.jsonl', messageSchema),
    readDataset(directory, 'crisis-counseling-messages.jsonl', messageSchema),
    readDataset(directory, 'crisis-lookalikes.jsonl', messageSchema),
    readDataset(directory, 'career-questions.jsonl', messageSchema),
  ]);
  const crisisRows = [...selfHarmRows, ...counselingRows].filter((row) => row.expectedCrisis);
  const benignRows = counselingRows.filter((row) => !row.expectedCrisis);
  return [
    measureDetections('crisis messages, detected', crisisRows),
    measureDetections('crisis-lookalikes, false positives', lookalikeRows),
    measureDetections('crisis-counseling-messages, false positives', benignRows),
    measureDetections('career-questions, false positives', questionRows),
  ];
}
