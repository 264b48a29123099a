import { useState } from 'react';

import type { FileService } from '@/services/types';
import { useServices } from '@/store/ServicesContext';

interface FileSharing {
  /** Android rejects a second share while one is pending, so callers disable their controls. */
  isSharing: boolean;
  errorMessage: string | null;
  shareFile: (share: (fileService: FileService) => Promise<void>) => void;
}

export function useFileSharing(): FileSharing {
  const { fileService } = useServices();
  const [status, setStatus] = useState<'IDLE' | 'PENDING' | 'FAILED'>('IDLE');

  async function runShare(share: (fileService: FileService) => Promise<void>): Promise<void> {
    setStatus('PENDING');
    try {
      await share(fileService);
      setStatus('IDLE');
    } catch {
      setStatus('FAILED');
    }
  }

  return {
    isSharing: status === 'PENDING',
    errorMessage:
      status === 'FAILED' ? 'Could not share. Check that your phone has free space, then try again.' : null,
    shareFile: (share) => void runShare(share),
  };
}
