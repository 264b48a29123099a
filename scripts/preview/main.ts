import { exportPreview } from './exportPreview';

exportPreview();
