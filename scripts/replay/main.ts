import { runRecordings } from './runRecordings';
import { verifyRecording } from './verifyRecording';

void runRecordings(process.argv.slice(2), verifyRecording);
